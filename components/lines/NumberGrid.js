import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes } from '../../styles/theme';
import { createRange } from '../../utils/arrays';
import { Ball } from '../games';
import { Touchable } from '../ui';

// The screen's gutters plus the picker card's padding and border.
const HORIZONTAL_INSET = 50;
const MIN_CELL_SIZE = sizes.touchTarget + 1;
const MAX_COLUMN_COUNT = 8;
const MAX_CELL_HEIGHT = 50;
const CELL_GAP = 5;

const NumberCell = memo(function NumberCell({
  game,
  label,
  number,
  isPicked,
  columnCount,
  height,
  onPick,
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label} ${number}`}
      aria-checked={isPicked}
      onPress={() => onPick(number)}
      style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%`, height }]}
    >
      <Ball
        game={game}
        number={number}
        variant={isPicked ? 'filled' : 'plain'}
        size={height - CELL_GAP}
      />
    </Touchable>
  );
});

/** `onPick` must keep its identity between renders, so that a tap re-renders only its own cell. */
export default function NumberGrid({
  rules,
  label,
  pickedNumbers,
  maxColumnCount = MAX_COLUMN_COUNT,
  onPick,
}) {
  const gridWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const fittingColumnCount = Math.min(Math.floor(gridWidth / MIN_CELL_SIZE), MAX_COLUMN_COUNT);
  const height = Math.min(Math.floor(gridWidth / fittingColumnCount), MAX_CELL_HEIGHT);

  return (
    <View style={styles.grid}>
      {createRange(rules.poolMin, rules.poolMax).map((number) => (
        <NumberCell
          key={number}
          game={rules.code}
          label={label}
          number={number}
          isPicked={pickedNumbers.includes(number)}
          columnCount={Math.min(fittingColumnCount, maxColumnCount)}
          height={height}
          onPick={onPick}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
