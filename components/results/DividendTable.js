import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { describeDivision } from '../../utils/prizeTables';
import { formatCount } from '../../utils/text';
import { ChipGroup, ListCard, SectionHeading, Text } from '../ui';

function describeRow(game, dividend, division) {
  const divisionName = `Division ${dividend.division}`;
  if (!division) return { title: divisionName };
  const match = describeDivision(game, division);
  if (game === 'keno') return { title: `${match} matched` };
  return { title: divisionName, subtitle: game === 'bonus' ? `${match} + Bonus` : match };
}

function DividendRow({ game, dividend, division }) {
  const { title, subtitle } = describeRow(game, dividend, division);
  const hasWinners = dividend.winners > 0;

  return (
    <View accessible style={styles.row}>
      <View style={styles.division}>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.prize}>
        <Text variant="label" weight="bold" color={hasWinners ? 'money' : 'muted'}>
          {formatCents(dividend.amountCents)}
        </Text>
        <Text variant="caption" color="dim">
          {hasWinners ? formatCount(dividend.winners, 'winner') : 'No winners'}
        </Text>
      </View>
    </View>
  );
}

/**
 * Each division's prize for one line, and its winners. Keno shows one number of spots at a time.
 * `prizeTable` names the divisions; until it has loaded they are only numbered.
 */
export default function DividendTable({ draw, prizeTable = [] }) {
  const [selectedSpots, setSelectedSpots] = useState(null);
  const spotCounts = [...new Set(prizeTable.map((division) => division.spots).filter(Boolean))];
  const spots = selectedSpots ?? spotCounts[0];
  const rows = draw.dividends
    .map((dividend) => ({
      dividend,
      division: prizeTable.find(({ division }) => division === dividend.division),
    }))
    .filter(({ division }) => spots === undefined || division?.spots === spots);

  return (
    <>
      <SectionHeading
        title="Prizes and winners"
        right={
          <Text variant="caption" color="dim">
            For each line
          </Text>
        }
        style={styles.heading}
      />
      {spotCounts.length > 0 && (
        <ChipGroup
          scroll
          label="Spots played"
          options={spotCounts.map((value) => ({ value, label: formatCount(value, 'spot') }))}
          value={spots}
          onChange={setSelectedSpots}
        />
      )}
      <ListCard>
        {rows.map((row) => (
          <DividendRow key={row.dividend.division} game={draw.game} {...row} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  division: { flex: 1 },
  prize: { alignItems: 'flex-end', maxWidth: '65%' },
});
