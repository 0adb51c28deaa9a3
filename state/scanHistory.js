import { create } from 'zustand';
import { isFinal } from '../utils/scanStatus';

/** Tickets that are undecided or have a prize to claim are never dropped. */
export const MAX_FINAL_SCAN_COUNT = 100;

/** @typedef {import('../services/api/schema').components['schemas']['Scan']} ScanResult */

/**
 * Times are epoch milliseconds on the server's clock.
 *
 * @typedef {object} Scan
 * @property {string} serial
 * @property {ScanResult | null} result The last answer, which a failed check leaves in place.
 * @property {number | null} checkedAt The time of `result`.
 * @property {{ code: string, at: number } | null} failure Set when the last check failed.
 * @property {number | null} reminderAt
 */

/**
 * `scans` is the stored history. `sessionSerials` is the Scan screen's list, which lasts until the
 * app closes. Both are newest first. `pendingSerials` have a request in flight.
 */
export const useScanHistory = create(() => ({ scans: [], sessionSerials: [], pendingSerials: [] }));

/** @returns {Scan} */
export function createScan(serial) {
  return { serial, result: null, checkedAt: null, failure: null, reminderAt: null };
}

export function findScan(serial, { scans } = useScanHistory.getState()) {
  return scans.find((scan) => scan.serial === serial);
}

const omitSerial = (serials, serial) => serials.filter((other) => other !== serial);

function dropOldestFinalScans(scans) {
  const droppedScans = scans.filter(isFinal).slice(MAX_FINAL_SCAN_COUNT);
  return scans.filter((scan) => !droppedScans.includes(scan));
}

/** Moves `serial` to the top of the history, keeping what is known about it. */
export function addScan(serial) {
  const scan = findScan(serial) ?? createScan(serial);
  useScanHistory.setState(({ scans }) => ({
    scans: dropOldestFinalScans([scan, ...scans.filter((other) => other !== scan)]),
  }));
}

export function addSessionScan(serial) {
  addScan(serial);
  useScanHistory.setState(({ sessionSerials }) => ({
    sessionSerials: [serial, ...omitSerial(sessionSerials, serial)],
  }));
}

/** Does nothing for a `serial` that was removed while its check was in flight. */
export function updateScan(serial, fields) {
  useScanHistory.setState(({ scans }) => ({
    scans: scans.map((scan) => (scan.serial === serial ? { ...scan, ...fields } : scan)),
  }));
}

export function setScanPending(serial, isPending) {
  useScanHistory.setState(({ pendingSerials }) => ({
    pendingSerials: isPending ? [...pendingSerials, serial] : omitSerial(pendingSerials, serial),
  }));
}

export function removeScans(serials) {
  useScanHistory.setState(({ scans, sessionSerials }) => ({
    scans: scans.filter((scan) => !serials.includes(scan.serial)),
    sessionSerials: sessionSerials.filter((serial) => !serials.includes(serial)),
  }));
}

export function clearScanSession() {
  useScanHistory.setState({ sessionSerials: [] });
}
