import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { checkScan, refreshScans } from '../services/scanChecks';
import { addScan, createScan, findScan, removeScans, useScanHistory } from '../state/scanHistory';
import { getServerTime } from '../state/serverClock';
import { isChecked, isFinal, isResultDue } from '../utils/scanStatus';
import { isValidSerial } from '../utils/serials';
import { SECOND_MS } from '../utils/time';
import { useServices } from './useServices';
import { getReminderId } from './useTicketReminder';

export const POLL_INTERVAL_MS = 30 * SECOND_MS;

const INVALID_SERIAL_FAILURE = { code: 'ticket_not_recognised', at: 0 };

const needsRefresh = (scan) => !isFinal(scan);
const needsPolling = (scan) =>
  needsRefresh(scan) && (!isChecked(scan) || isResultDue(scan.result, getServerTime()));

/**
 * Checks every ticket whose status can still change: on mount, on reconnect, on return to the
 * foreground and when a live event names `scans`. The results go to the history, not to the query.
 */
export function useScanRefresh() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['scans'],
    queryFn: () => refreshScans(api, needsRefresh).then(() => null),
    staleTime: 0,
  });
}

/** Adds polling, for failed checks and overdue results, to `useScanRefresh`. Mount it once. */
export function useScanSync() {
  const { api } = useServices();
  useScanRefresh();

  useEffect(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused() && onlineManager.isOnline()) refreshScans(api, needsPolling);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api]);
}

/** Returns what is known about `serial`, and checks it. A linked serial joins the history. */
export function useScan(serial) {
  const { api } = useServices();
  const storedScan = useScanHistory((history) => findScan(serial, history));
  const isPending = useScanHistory((history) => history.pendingSerials.includes(serial));
  const check = useCallback(() => checkScan(api, serial), [api, serial]);

  useEffect(() => {
    if (isValidSerial(serial) && !findScan(serial)) addScan(serial);
    check();
  }, [serial, check]);

  const failure = isValidSerial(serial) ? null : INVALID_SERIAL_FAILURE;
  return { scan: storedScan ?? { ...createScan(serial), failure }, isPending, check };
}

export function useSessionScans() {
  const history = useScanHistory();
  return history.sessionSerials.flatMap((serial) => findScan(serial, history) ?? []);
}

/** Returns a function that removes `scans` from the history and cancels their reminders. */
export function useRemoveScans() {
  const { push } = useServices();
  return (scans) => {
    removeScans(scans.map((scan) => scan.serial));
    const scansWithReminder = scans.filter((scan) => scan.reminderAt !== null);
    return Promise.allSettled(
      scansWithReminder.map((scan) => push.cancelLocal(getReminderId(scan.serial))),
    );
  };
}
