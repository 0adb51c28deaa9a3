import { StyleSheet, View } from 'react-native';

import { SYMBOL_NAMES } from '../../constants/instantGames';
import { cellColor } from '../../styles/instant';
import { radii, spacing } from '../../styles/theme';
import { describeCell } from '../../utils/instantPlays';
import { formatCentsCompact } from '../../utils/money';
import { Text, Touchable } from '../ui';
import BeachSymbol from './artwork/BeachSymbol';
import CellGrid from './CellGrid';
import ScratchCover from './ScratchCover';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

function SpotContent({ cell }) {
  if (cell.amountCents === null) {
    return (
      <>
        <BeachSymbol symbol={cell.symbol} size="62%" />
        <Text variant="caption" color="muted" allowFontScaling={false}>
          {SYMBOL_NAMES[cell.symbol]}
        </Text>
      </>
    );
  }
  const amount = formatCentsCompact(cell.amountCents);
  return (
    <>
      <BeachSymbol symbol="coin" size="100%" />
      <Text
        variant={amount.length > 4 ? 'label' : 'title'}
        weight="bold"
        color="onBright"
        allowFontScaling={false}
        style={styles.amount}
      >
        {amount}
      </Text>
    </>
  );
}

/** The cover takes every touch, so the spots are buttons only to a screen reader or a keyboard. */
export default function ScratchBoard({ play, revealedSteps, onReveal }) {
  const { cells } = play.outcome;
  const revealCell = (index) => onReveal([index], describeCell(cells[index]));

  function renderSpot(cell, index) {
    const isRevealed = revealedSteps.includes(index);
    return (
      <Touchable
        aria-label={`Spot ${index + 1}, ${isRevealed ? describeCell(cell) : 'covered'}`}
        disabled={isRevealed}
        onPress={() => revealCell(index)}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => revealCell(index)}
        onAccessibilityTap={() => revealCell(index)}
        style={styles.spot}
      >
        <View aria-hidden style={styles.content}>
          <SpotContent cell={cell} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.board}>
      <CellGrid cells={cells} cellPadding={spacing.xs + 2} renderCell={renderSpot} />
      {revealedSteps.length < cells.length && (
        <ScratchCover clearedIndexes={revealedSteps} onClear={revealCell} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: cellColor },
  spot: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  amount: { position: 'absolute' },
});
