import { persistScanHistory, restoreScanHistory } from '../../services/scanPersistence';
import {
  addScan,
  createScan,
  MAX_FINAL_SCAN_COUNT,
  removeScans,
  updateScan,
  useScanHistory,
} from '../../state/scanHistory';
import { createRange } from '../../utils/arrays';
import { buildScan, buildScanResult, buildSerial, SERIAL } from '../fixtures/scans';
import { createStorageWith } from './support';

const SCAN_KEY = `fantail.scans.${SERIAL}`;

const getScans = () => useScanHistory.getState().scans;

/** Starts from `storage`, calls `changeHistory`, and restores again as a restart does. */
async function restartAfter(storage, changeHistory) {
  await restoreScanHistory(storage);
  const stopPersisting = persistScanHistory(storage);
  changeHistory();
  stopPersisting();
  await restoreScanHistory(storage);
}

it('survives a restart in order, with results and reminders', async () => {
  const scan = buildScan(buildScanResult('not_drawn'), { reminderAt: 1 });

  await restartAfter(createStorageWith(), () => {
    addScan(SERIAL);
    updateScan(SERIAL, scan);
    addScan(buildSerial(1));
  });

  expect(getScans()).toEqual([createScan(buildSerial(1)), scan]);
});

it('deletes a removed scan from storage', async () => {
  const storage = createStorageWith(buildScan(buildScanResult('winner')));

  await restartAfter(storage, () => removeScans([SERIAL]));

  expect([getScans(), await storage.getItem(SCAN_KEY)]).toEqual([[], null]);
});

it.each([
  ['corrupt', '{"version":1,'],
  ['of another version', JSON.stringify({ ...buildScan(buildScanResult('winner')), version: 2 })],
  ['without a usable result', JSON.stringify({ version: 1, serial: SERIAL, result: {} })],
])('keeps the serial of a stored scan that is %s', async (_description, storedText) => {
  const storage = createStorageWith(buildScan(buildScanResult('winner')));
  await storage.setItem(SCAN_KEY, storedText);

  await restoreScanHistory(storage);

  expect(getScans()).toEqual([createScan(SERIAL)]);
});

it('starts empty when storage cannot be read', async () => {
  await restoreScanHistory({ getItem: () => Promise.reject(new Error('Disk I/O error')) });

  expect(getScans()).toEqual([]);
});

it('drops the oldest final scan past the limit, and never an unclaimed prize', async () => {
  const losers = createRange(1, MAX_FINAL_SCAN_COUNT + 1).map((index) =>
    buildScan(buildScanResult('not_winner', { serial: buildSerial(index) })),
  );
  const oldestScan = buildScan(buildScanResult('winner'));
  await restoreScanHistory(createStorageWith(...losers, oldestScan));

  addScan(buildSerial(0));

  expect(getScans().slice(1)).toEqual([...losers.slice(0, -1), oldestScan]);
});

it('ignores the answer for a scan that was removed meanwhile', async () => {
  await restoreScanHistory(createStorageWith());

  updateScan(SERIAL, { result: buildScanResult('winner') });

  expect(getScans()).toEqual([]);
});
