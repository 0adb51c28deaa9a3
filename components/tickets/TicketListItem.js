import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatGameName } from '../../utils/games';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import {
  findPendingDraw,
  formatDrawDate,
  getLineMatch,
  hasLineResults,
  isCancelled,
  isSettledWithoutPrize,
  isSettling,
} from '../../utils/tickets';
import { GameLabel, LineRow } from '../games';
import { Badge, Card, Icon, Perforation, Text } from '../ui';

const PREVIEW_LINE_COUNT = 2;

function describeStatus(ticket, isConcealed) {
  if (isCancelled(ticket)) return { label: 'Cancelled', tone: 'neutral' };
  if (isConcealed) return { label: 'Ready to watch', tone: 'accent', icon: 'play' };
  if (ticket.claimInPersonCents > 0) {
    return { label: 'Claim in person', tone: 'warning', icon: 'trophy' };
  }
  if (ticket.draws.some(isSettling)) return { label: 'Calculating prizes', tone: 'info' };
  if (isSettledWithoutPrize(ticket)) return { label: 'Not a winner', tone: 'neutral' };
  if (ticket.status === 'settled' && ticket.prizeCents > 0) {
    return { label: 'Winner', tone: 'success', icon: 'trophy' };
  }
  return { label: 'Active', tone: 'info', icon: 'clock-outline' };
}

function describeOrder({ lines, draws, costCents }) {
  const drawnCount = draws.filter(hasLineResults).length;
  const isPartlyDrawn = drawnCount > 0 && drawnCount < draws.length;
  const drawsText = isPartlyDrawn
    ? `${drawnCount} of ${draws.length} drawn`
    : formatCount(draws.length, 'draw');
  return [formatCount(lines.length, 'line'), drawsText, formatCents(costCents)].join(' · ');
}

/** Returns the indexes of the lines to preview: in `resultDraw`, its winning lines come first. */
function selectPreviewIndexes(lines, resultDraw) {
  const getPrizeCents = (index) => resultDraw?.lines[index].prizeCents ?? 0;
  return [...lines.keys()]
    .sort((first, second) => getPrizeCents(second) - getPrizeCents(first) || first - second)
    .slice(0, PREVIEW_LINE_COUNT)
    .sort((first, second) => first - second);
}

/** While `isConcealed`, a winning and a losing ticket look and read the same. */
function TicketListItem({ ticket, isConcealed, onPress }) {
  const { game, lines, withBonus, draws } = ticket;
  const draw = findPendingDraw(ticket) ?? draws.at(-1);
  // Matches belong to one draw, so a multi-draw ticket previews its plain lines.
  const resultDraw = !isConcealed && draws.length === 1 && hasLineResults(draw) ? draw : undefined;
  const status = describeStatus(ticket, isConcealed);
  const date = formatDrawDate(game, draw);
  const order = describeOrder(ticket);
  const prize = !isConcealed && ticket.prizeCents > 0 && `Won ${formatCents(ticket.prizeCents)}`;
  const label = [formatGameName(game, withBonus), date, status.label, prize, order];

  return (
    <Card aria-label={label.filter(Boolean).join('. ')} onPress={() => onPress(ticket)}>
      <View style={styles.row}>
        <View>
          <GameLabel game={game} withBonus={withBonus} />
          <Text variant="subheading">{date}</Text>
        </View>
        <Badge {...status} />
      </View>
      <View aria-hidden style={styles.lines}>
        {selectPreviewIndexes(lines, resultDraw).map((index) => (
          <LineRow
            key={index}
            game={game}
            line={lines[index]}
            index={index}
            match={resultDraw && getLineMatch(game, lines[index], draw.lines[index], draw)}
          />
        ))}
      </View>
      <Perforation />
      <View style={styles.row}>
        <Text variant="caption" color="dim">
          {order}
        </Text>
        {prize ? (
          <Text variant="label" weight="bold" color="money">
            {prize}
          </Text>
        ) : (
          <Icon name="chevron-right" size={20} color="dim" />
        )}
      </View>
    </Card>
  );
}

export default memo(TicketListItem);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { gap: spacing.sm },
});
