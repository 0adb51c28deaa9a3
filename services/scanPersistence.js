import { createScan, useScanHistory } from '../state/scanHistory';
import { isUsableResult } from '../utils/scanStatus';
import { isValidSerial } from '../utils/serials';

// The format is described in docs/scanning.md. Each scan has its own key, because Android cannot
// read an AsyncStorage value above 2 MB and one corrupt value must not lose the other tickets.
const INDEX_KEY = 'fantail.scans';
const FORMAT_VERSION = 1;

const getScanKey = (serial) => `${INDEX_KEY}.${serial}`;

async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

/** A missing, corrupt or differently versioned value gives an unchecked scan of `serial`. */
async function readScan(storage, serial) {
  const { version, ...scan } = (await readJson(storage, getScanKey(serial))) ?? {};
  const isUsable =
    version === FORMAT_VERSION && (scan.result === null || isUsableResult(scan.result, serial));
  return isUsable ? scan : createScan(serial);
}

export async function restoreScanHistory(storage) {
  const index = await readJson(storage, INDEX_KEY);
  const serials = Array.isArray(index?.serials) ? index.serials.filter(isValidSerial) : [];
  const scans = await Promise.all(serials.map((serial) => readScan(storage, serial)));
  useScanHistory.setState({ scans, sessionSerials: [], pendingSerials: [] });
}

function writeChanges(storage, scans, previousScans) {
  const writeJson = (key, fields) =>
    storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...fields }));
  const serials = scans.map((scan) => scan.serial);
  const changedScans = scans.filter((scan) => !previousScans.includes(scan));
  const removedScans = previousScans.filter((scan) => !serials.includes(scan.serial));
  return Promise.all([
    writeJson(INDEX_KEY, { serials }),
    ...changedScans.map((scan) => writeJson(getScanKey(scan.serial), scan)),
    ...removedScans.map((scan) => storage.removeItem(getScanKey(scan.serial))),
  ]);
}

/**
 * Writes each change of the history to `storage`.
 *
 * @returns {() => void} Stops writing.
 */
export function persistScanHistory(storage) {
  return useScanHistory.subscribe(async ({ scans }, { scans: previousScans }) => {
    if (scans === previousScans) return;
    try {
      await writeChanges(storage, scans, previousScans);
    } catch (error) {
      // The history in memory stays valid until the app restarts.
      console.warn('Could not write the scan history to storage', error);
    }
  });
}
