import { Notice } from '../ui';

/** Offers to complete the unfinished lines. The line in `ignoredDraft` alone does not show it. */
export default function UnfinishedLinesNotice({ editor, quickPick, ignoredDraft }) {
  const { unfinishedDrafts } = quickPick;

  if (unfinishedDrafts.every((draft) => draft === ignoredDraft)) return null;
  return (
    <Notice
      tone="accent"
      title={
        unfinishedDrafts.length === 1
          ? editor.validationMessage
          : `${unfinishedDrafts.length} lines aren’t finished.`
      }
      message={unfinishedDrafts.length === 1 ? undefined : editor.validationMessage}
      action={{
        label: 'Quick pick the rest',
        busy: quickPick.isPending,
        onPress: quickPick.fillUnfinishedLines,
      }}
    />
  );
}
