import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { getDisplayedNumbers } from '../../utils/draws';
import { formatDrawDate, hasLineResults } from '../../utils/tickets';
import { formatDay, formatTime } from '../../utils/time';
import { GameLabel, LineList, OfficialNumbers } from '../games';
import { Card, Icon, Perforation, Text } from '../ui';
import LineResultRow from './LineResultRow';

function describeMissingResult(draw, isConcealed) {
  if (isConcealed) return { icon: 'eye-off-outline', text: 'Hidden until you watch or skip' };
  if (draw.status === 'closed') return { icon: 'timer-sand', text: 'Waiting for the result' };
  const text = `To be drawn at ${formatTime(draw.drawAt)} on ${formatDay(draw.drawAt)}`;
  return { icon: 'clock-outline', text };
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
  const showsNumbers = draw.result !== null && !isConcealed;
  const showsMatches = showsNumbers && hasLineResults(draw);

  return (
    <Card>
      <View style={styles.heading}>
        <GameLabel game={game} withBonus={withBonus} />
        <Text variant="caption" color="dim">
          Draw {draw.number} · {formatDrawDate(game, draw)}
        </Text>
      </View>
      {showsNumbers ? (
        <OfficialNumbers
          game={game}
          numbers={getDisplayedNumbers(game, draw.result)}
          extraBall={draw.extraBall}
          bonusBall={withBonus ? draw.bonusBall : null}
        />
      ) : (
        <StatusLine {...describeMissingResult(draw, isConcealed)} />
      )}
      <Perforation />
      {showsMatches ? (
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <LineResultRow key={index} game={game} line={line} index={index} draw={draw} />
          ))}
        </View>
      ) : (
        <LineList game={game} lines={lines} />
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
