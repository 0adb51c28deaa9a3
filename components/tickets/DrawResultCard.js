import { StyleSheet, View } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/theme';
import { getDisplayedNumbers } from '../../utils/draws';
import { formatDrawDate, hasLineResults, isAwaitingResult, isCancelled } from '../../utils/tickets';
import { formatTime } from '../../utils/time';
import { GameLabel, LineList, OfficialNumbers } from '../games';
import { Card, Icon, Perforation, Text } from '../ui';
import LineResultRow from './LineResultRow';

function describeMissingResult({ ticket, draw, isConcealed, now }) {
  if (isCancelled(ticket)) return { icon: 'cancel', text: 'Not entered in this draw' };
  if (isConcealed) return { icon: 'eye-off-outline', text: 'Hidden until you watch or skip' };
  if (isAwaitingResult(draw, now)) return { icon: 'timer-sand', text: 'Waiting for the result' };
  return { icon: 'clock-outline', text: `To be drawn at ${formatTime(draw.drawAt)}` };
}

function StatusLine({ icon, text }) {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color="muted" />
      <Text variant="small" color="muted" style={styles.statusText}>
        {text}
      </Text>
    </View>
  );
}

/**
 * One draw of an online or scanned ticket: the official numbers, then each line's matches,
 * division and prize. `children` close the card, for example with the serial.
 *
 * @param {object} props
 * @param {{ game: string, lines: object[], withBonus: boolean }} props.ticket
 * @param {object} props.draw An element of `ticket.draws`.
 * @param {boolean} [props.isConcealed] Hides a result that the player has not watched.
 */
export default function DrawResultCard({ ticket, draw, isConcealed = false, children }) {
  const { game, lines, withBonus } = ticket;
  const now = useServerTime();
  const showsResult = hasLineResults(draw) && !isConcealed;

  return (
    <Card>
      <View style={styles.heading}>
        <GameLabel game={game} withBonus={withBonus} />
        <Text variant="caption" color="dim">
          Draw {draw.number} · {formatDrawDate(game, draw)}
        </Text>
      </View>
      {showsResult ? (
        <OfficialNumbers
          game={game}
          numbers={getDisplayedNumbers(game, draw.result)}
          extraBall={draw.extraBall}
          bonusBall={withBonus ? draw.bonusBall : null}
        />
      ) : (
        <StatusLine {...describeMissingResult({ ticket, draw, isConcealed, now })} />
      )}
      <Perforation />
      {showsResult ? (
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <LineResultRow key={index} game={game} line={line} index={index} draw={draw} />
          ))}
        </View>
      ) : (
        <LineList game={game} lines={lines} />
      )}
      {showsResult && game === 'order' && (
        <Text variant="caption" color="muted" align="center">
          A number matches only in the position it was drawn.
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
  lines: { gap: spacing.sm },
});
