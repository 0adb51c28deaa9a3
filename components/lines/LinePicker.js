import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { gameColors, spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { describeMissingPicks } from '../../utils/lineDrafts';
import { formatJackpot } from '../../utils/money';
import { findTopPrizeCents } from '../../utils/prizeTables';
import { formatCount } from '../../utils/text';
import { Card, Divider, Text } from '../ui';
import BonusSwitchRow from './BonusSwitchRow';
import DigitPad from './DigitPad';
import LineSlots from './LineSlots';
import NumberGrid from './NumberGrid';

const BONUS_COLUMN_COUNT = 5;

function describeProgress(draft, rules, withBonus) {
  if (rules.code === 'keno') {
    const spots = draft.numbers.length;
    if (spots === 0) return `Pick ${rules.minPickCount} to ${rules.pickCount} numbers`;
    return `${formatCount(spots, 'spot')} · top prize ${formatJackpot(findTopPrizeCents(rules, spots))}`;
  }
  const missingPicks = describeMissingPicks(draft, rules, withBonus);
  if (missingPicks) return `Pick ${missingPicks}${rules.code === 'order' ? ', in order' : ''}`;
  return rules.allowsRepeats ? 'Line complete' : 'Line complete. Tap a number to take it off.';
}

/** The slots and the number grid or keypad for the active line of `editor`. */
export default function LinePicker({ editor, hasBonusSwitch = false }) {
  const { rules, bonusRules, activeDraft, withBonus, dispatch } = editor;

  const pickNumber = useCallback(
    (number) => {
      playHaptic('selection');
      dispatch({ type: 'pickNumber', number, rules });
    },
    [dispatch, rules],
  );
  const pickBonus = useCallback(
    (number) => {
      playHaptic('selection');
      dispatch({ type: 'pickBonus', number });
    },
    [dispatch],
  );

  return (
    <Card style={styles.card}>
      <LineSlots rules={rules} draft={activeDraft} withBonus={withBonus} />
      <Text aria-live="polite" variant="caption" color="dim" align="center">
        {describeProgress(activeDraft, rules, withBonus)}
      </Text>
      <Divider style={styles.divider} />
      {rules.allowsRepeats ? (
        <DigitPad onPick={pickNumber} onDelete={() => dispatch({ type: 'removeLastNumber' })} />
      ) : (
        <NumberGrid
          rules={rules}
          label="Number"
          pickedNumbers={activeDraft.numbers}
          onPick={pickNumber}
        />
      )}
      {(withBonus || hasBonusSwitch) && <Divider style={styles.divider} />}
      {hasBonusSwitch && (
        <View style={styles.bonusSwitch}>
          <BonusSwitchRow editor={editor} showJackpot />
        </View>
      )}
      {withBonus && (
        <>
          {!hasBonusSwitch && (
            <Text variant="overline" color={gameColors.bonus} align="center">
              Bonus Ball
            </Text>
          )}
          <NumberGrid
            rules={bonusRules}
            label="Bonus Ball"
            pickedNumbers={[activeDraft.bonus]}
            maxColumnCount={BONUS_COLUMN_COUNT}
            onPick={pickBonus}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.sm, paddingTop: spacing.md },
  bonusSwitch: { marginHorizontal: spacing.sm, marginVertical: -spacing.sm },
  divider: { marginHorizontal: spacing.xs, marginVertical: 2 },
});
