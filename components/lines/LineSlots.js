import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { createRange } from '../../utils/arrays';
import { Ball } from '../games';

const SLOT_SIZES = { main: 38, order: 48, keno: 30, target: 44 };
const POSITION_NAMES = ['1st', '2nd', '3rd', '4th'];

const Slot = memo(function Slot({ number, placeholder, ...ballProps }) {
  return (
    <Ball
      number={number ?? placeholder}
      variant={number == null ? 'empty' : 'filled'}
      {...ballProps}
    />
  );
});

/** The numbers of the line that is being edited, and its open slots. */
export default function LineSlots({ rules, draft, withBonus }) {
  const size = SLOT_SIZES[rules.code];
  const bonusLabel = withBonus && draft.bonus ? `. Bonus Ball ${draft.bonus}` : '';

  return (
    <View
      accessible
      role="img"
      aria-label={`Your picks: ${draft.numbers.join(', ') || 'none yet'}${bonusLabel}`}
      style={[styles.row, rules.code === 'keno' && styles.denseRow]}
    >
      {createRange(0, rules.pickCount - 1).map((index) => (
        <Slot
          key={index}
          game={rules.code}
          number={draft.numbers[index]}
          placeholder={rules.code === 'order' ? POSITION_NAMES[index] : undefined}
          size={size}
        />
      ))}
      {withBonus && <Slot game="bonus" number={draft.bonus} size={size} style={styles.bonus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  denseRow: { gap: 3 },
  bonus: { marginLeft: spacing.sm },
});
