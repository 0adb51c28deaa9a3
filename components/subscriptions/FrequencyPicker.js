import { StyleSheet } from 'react-native';

import { formatClockTime, WEEKDAY_NAMES } from '../../utils/subscriptions';
import { formatCount } from '../../utils/text';
import { Card, ChipGroup, SectionHeading, Text } from '../ui';

const FREQUENCY_OPTIONS = [
  { value: 'everyDraw', label: 'Every draw' },
  { value: 'weekly', label: 'Once a week' },
];

// With more days than this, the chips use short names.
const MAX_FULL_NAME_COUNT = 3;

/** `schedule` is `{ frequency, weekday, closeTime }`; `onChange` gets the fields that changed. */
export default function FrequencyPicker({ rules, schedule, onChange }) {
  const { drawDays, closeTimes } = rules;
  const dayOptions = drawDays.map((day) => ({
    value: day,
    label: drawDays.length > MAX_FULL_NAME_COUNT ? day : WEEKDAY_NAMES[day],
  }));
  const timeOptions = closeTimes.map((time) => ({ value: time, label: formatClockTime(time) }));
  const isWeekly = schedule.frequency === 'weekly';

  return (
    <>
      <SectionHeading title="How often" />
      <Card>
        <ChipGroup
          label="How often"
          options={FREQUENCY_OPTIONS}
          value={schedule.frequency}
          onChange={(frequency) => onChange({ frequency })}
        />
        <Text variant="small" color="muted">
          {isWeekly
            ? 'Which draw?'
            : `${rules.name} has ${formatCount(drawDays.length * closeTimes.length, 'draw')} a week.`}
        </Text>
        {isWeekly && (
          <ChipGroup
            label="Draw day"
            options={dayOptions}
            chipStyle={styles.day}
            value={schedule.weekday}
            onChange={(weekday) => onChange({ weekday })}
          />
        )}
        {isWeekly && closeTimes.length > 1 && (
          <>
            <Text variant="small" color="muted">
              At what time?
            </Text>
            <ChipGroup
              label="Draw time"
              options={timeOptions}
              value={schedule.closeTime}
              onChange={(closeTime) => onChange({ closeTime })}
            />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // At most four to a row, so that seven days split evenly.
  day: { minWidth: '21%' },
});
