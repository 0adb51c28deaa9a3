import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useQuickPick } from '../../hooks/useQuickPick';
import { spacing } from '../../styles/theme';
import { getLineLetter } from '../../utils/games';
import { convertDraftToLine, isDraftBlank } from '../../utils/lineDrafts';
import { LineRow } from '../games';
import {
  BottomSheet,
  Button,
  Card,
  IconButton,
  ListCard,
  QueryFallback,
  SectionHeading,
  SkeletonTickets,
  Text,
} from '../ui';
import LineActions from './LineActions';
import LinePicker from './LinePicker';
import QuickPickError from './QuickPickError';
import QuickPickSheet from './QuickPickSheet';
import SpotsRow from './SpotsRow';
import UnfinishedLinesNotice from './UnfinishedLinesNotice';

/** The compact form of the editor: a list of lines that opens the picker in a sheet. */
export default function LineListEditor({ editor }) {
  if (!editor.rules) {
    return (
      <QueryFallback
        query={editor.rulesQuery}
        skeleton={<SkeletonTickets count={1} />}
        errorTitle="We couldn’t load this game"
      />
    );
  }
  return <EditableLineList editor={editor} />;
}

function EditableLineList({ editor }) {
  const { game, drafts, activeIndex, withBonus, startedLineCount, dispatch } = editor;
  const quickPick = useQuickPick(editor);
  const [openSheet, setOpenSheet] = useState(null);
  const canAddLine = editor.remainingLineCount > 0;

  function addLine() {
    editor.addLine();
    setOpenSheet('picker');
  }

  function editLine(index) {
    dispatch({ type: 'selectLine', index });
    setOpenSheet('picker');
  }

  function closePicker() {
    if (isDraftBlank(editor.activeDraft)) dispatch({ type: 'removeLine' });
    setOpenSheet(null);
  }

  return (
    <>
      <SectionHeading
        title="Lines"
        action={canAddLine && { label: 'Add line', icon: 'plus', onPress: addLine }}
      />
      <Card style={styles.card}>
        {startedLineCount === 0 && (
          <Text color="muted" align="center" style={styles.emptyMessage}>
            No lines yet. Add a line to choose your own numbers.
          </Text>
        )}
        {drafts.map(
          (draft, index) =>
            !isDraftBlank(draft) && (
              <LineRow
                key={index}
                game={game}
                index={index}
                line={convertDraftToLine(draft, withBonus)}
                size={34}
                right={
                  <IconButton
                    icon="pencil"
                    size={20}
                    color="dim"
                    label={`Edit line ${getLineLetter(index)}`}
                    onPress={() => editLine(index)}
                    style={styles.edit}
                  />
                }
              />
            ),
        )}
        {canAddLine && (
          <Button
            variant="link"
            icon="shuffle-variant"
            label="Quick pick several lines"
            onPress={() => setOpenSheet('quickPick')}
          />
        )}
      </Card>
      {openSheet === null && (
        <>
          <UnfinishedLinesNotice editor={editor} quickPick={quickPick} />
          <QuickPickError quickPick={quickPick} />
        </>
      )}
      <BottomSheet
        visible={openSheet === 'picker'}
        title={`Line ${getLineLetter(activeIndex)}`}
        onClose={closePicker}
        footer={<Button label="Done" onPress={closePicker} />}
      >
        <LineActions editor={editor} quickPick={quickPick} onRemoved={() => setOpenSheet(null)} />
        <QuickPickError quickPick={quickPick} />
        {quickPick.hasSpots && (
          <ListCard>
            <SpotsRow rules={editor.rules} quickPick={quickPick} />
          </ListCard>
        )}
        <LinePicker editor={editor} />
      </BottomSheet>
      <QuickPickSheet
        visible={openSheet === 'quickPick'}
        editor={editor}
        quickPick={quickPick}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.sm },
  emptyMessage: { paddingTop: spacing.md },
  edit: { marginRight: -spacing.md },
});
