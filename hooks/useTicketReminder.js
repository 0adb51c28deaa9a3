import { useMutation } from '@tanstack/react-query';
import { updateScan } from '../state/scanHistory';
import { formatGameName } from '../utils/games';
import { findReminderTime } from '../utils/scanStatus';
import { useServerTime } from './useServerTime';
import { useServices } from './useServices';

export const getReminderId = (serial) => `paper-ticket-${serial}`;

/** A local notification that opens the ticket. `time` is null when it has no draw to come. */
export function useTicketReminder({ serial, result, reminderAt }) {
  const { push } = useServices();
  const now = useServerTime();
  const isSet = reminderAt !== null && reminderAt > now;
  const nextTime = findReminderTime(result, now);

  async function scheduleReminder() {
    if ((await push.requestPermission()) !== 'granted') return { isRefused: true };
    await push.scheduleLocal({
      id: getReminderId(serial),
      at: nextTime,
      title: `Time to check your ${formatGameName(result.game)} ticket`,
      body: `Tap to see how the ticket ending ${serial.slice(-4)} went.`,
      data: { kind: 'paper_ticket_drawn', ref: serial },
    });
    updateScan(serial, { reminderAt: nextTime });
    return { isRefused: false };
  }

  async function cancelReminder() {
    await push.cancelLocal(getReminderId(serial));
    updateScan(serial, { reminderAt: null });
    return { isRefused: false };
  }

  const mutation = useMutation({
    mutationFn: (shouldRemind) => (shouldRemind ? scheduleReminder() : cancelReminder()),
  });

  return {
    isSet,
    time: isSet && nextTime !== null ? reminderAt : nextTime,
    setReminder: mutation.mutate,
    isRefused: mutation.data?.isRefused ?? false,
    hasFailed: mutation.isError,
    openSettings: () => push.openSettings(),
  };
}
