import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../styles/theme';
import { getLineLetter } from '../../utils/games';
import { isDraftBlank } from '../../utils/lineDrafts';
import { Button, ButtonRow, IconButton } from '../ui';

const MIN_WIDTH_FOR_ICONS = 360;

/** Quick pick and remove for the active line. `action` holds the props of a Button between them. */
export default function LineActions({ editor, quickPick, action, onRemoved }) {
  const { drafts, activeIndex, activeDraft, dispatch } = editor;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isOnlyLine = drafts.length === 1;

  function removeLine() {
    dispatch({ type: 'removeLine' });
    onRemoved?.();
  }

  return (
    <View style={styles.row}>
      <ButtonRow style={styles.buttons}>
        <Button
          compact
          variant={quickPick.isActiveLineFull ? 'secondary' : 'primary'}
          icon={hasIcons ? 'shuffle-variant' : undefined}
          label={quickPick.isActiveLineFull ? 'Pick again' : 'Quick pick'}
          busy={quickPick.isPending}
          onPress={quickPick.fillActiveLine}
        />
        {action && (
          <Button
            compact
            variant="secondary"
            {...action}
            icon={hasIcons ? action.icon : undefined}
          />
        )}
      </ButtonRow>
      <IconButton
        filled
        icon="trash-can-outline"
        size={22}
        label={`${isOnlyLine ? 'Clear' : 'Remove'} line ${getLineLetter(activeIndex)}`}
        disabled={isOnlyLine && isDraftBlank(activeDraft)}
        onPress={removeLine}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  buttons: { flex: 1 },
  remove: { borderRadius: radii.control },
});
