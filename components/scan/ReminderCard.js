import { useTicketReminder } from '../../hooks/useTicketReminder';
import { formatDayAndTime } from '../../utils/time';
import { ListCard, Notice, SwitchRow } from '../ui';

/** Renders nothing for a ticket that has no draw to come. */
export default function ReminderCard({ scan }) {
  const { time, isSet, setReminder, isRefused, hasFailed, openSettings } = useTicketReminder(scan);
  if (time === null) return null;

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={isSet ? 'bell-ring' : 'bell-outline'}
          title="Remind me after the draw"
          subtitle={formatDayAndTime(time)}
          value={isSet}
          onChange={setReminder}
        />
      </ListCard>
      {isRefused && (
        <Notice
          tone="warning"
          icon="bell-off"
          title="Notifications are off"
          message="Allow notifications for Fantail, then turn the reminder on."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {hasFailed && (
        <Notice tone="error" message="We couldn’t change the reminder. Please try again." />
      )}
    </>
  );
}
