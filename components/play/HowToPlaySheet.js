import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_GUIDES } from '../../constants/gameGuides';
import { GAMES } from '../../constants/games';
import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { Ball } from '../games';
import {
  BottomSheet,
  ListCard,
  ListRow,
  SectionHeading,
  SegmentedTabs,
  Stepper,
  Text,
} from '../ui';
import PrizeTable from './PrizeTable';

const MAIN_TABLE_OPTIONS = [
  { value: 'main', label: GAMES.main.name },
  { value: 'bonus', label: 'With Bonus Ball' },
];

export default function HowToPlaySheet({ visible, rules, bonusRules, onClose }) {
  const [tableGame, setTableGame] = useState(rules.code);
  const [spots, setSpots] = useState(rules.pickCount);
  const tableRules = tableGame === 'bonus' ? bonusRules : rules;
  const isKeno = rules.code === 'keno';
  const divisions = tableRules.prizeTable.filter((division) => !isKeno || division.spots === spots);

  return (
    <BottomSheet
      visible={visible}
      title={`How to play ${GAMES[rules.code].name}`}
      onClose={onClose}
    >
      {GAME_GUIDES[rules.code].steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Ball game={rules.code} number={index + 1} size={28} />
          <Text color="muted" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
      <SectionHeading
        title="Prizes"
        right={
          <Text variant="caption" color="dim">
            {tableGame === 'bonus' && '+'}
            {formatCents(tableRules.linePriceCents)} a line
          </Text>
        }
        style={styles.heading}
      />
      {rules.code === 'main' && (
        <SegmentedTabs
          label="Prize table"
          options={MAIN_TABLE_OPTIONS}
          value={tableGame}
          onChange={setTableGame}
        />
      )}
      {isKeno && (
        <ListCard>
          <ListRow
            title="Spots played"
            right={
              <Stepper
                label="spots played"
                value={spots}
                min={rules.minPickCount}
                max={rules.pickCount}
                onChange={setSpots}
              />
            }
          />
        </ListCard>
      )}
      <PrizeTable game={tableGame} divisions={divisions} />
      <Text variant="caption" color="dim">
        Odds are for one line, and each line wins its best prize only.{' '}
        {isKeno
          ? 'When a very large number of lines win the same prize, they share a capped amount.'
          : 'A jackpot is shared equally by its winning lines.'}{' '}
        The published result shows each draw’s final prizes.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1, marginTop: 3 },
  heading: { marginTop: spacing.sm },
});
