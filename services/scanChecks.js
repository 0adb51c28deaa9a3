import { randomUUID } from 'expo-crypto';
import { findScan, setScanPending, updateScan, useScanHistory } from '../state/scanHistory';
import { getServerTime } from '../state/serverClock';
import { isUsableResult } from '../utils/scanStatus';
import { ApiError } from './api/ApiError';

// Separates this phone's rate limit from others at the same address. It is new at each launch.
const CLIENT_ID = randomUUID();

async function fetchScanResult(api, serial) {
  const result = await api.POST('/tickets/scan', { body: { serial, clientId: CLIENT_ID } });
  if (!isUsableResult(result, serial)) {
    throw new ApiError({
      code: 'unusable_result',
      message: `POST /tickets/scan returned an unusable result with outcome ${result?.outcome}`,
    });
  }
  return result;
}

/** Checks a ticket of the history and records the result or the failure on it. Never rejects. */
export async function checkScan(api, serial) {
  if (!findScan(serial) || useScanHistory.getState().pendingSerials.includes(serial)) return;
  setScanPending(serial, true);
  try {
    const result = await fetchScanResult(api, serial);
    updateScan(serial, { result, checkedAt: getServerTime(), failure: null });
  } catch (error) {
    updateScan(serial, { failure: { code: error.code, at: getServerTime() } });
  } finally {
    setScanPending(serial, false);
  }
}

/** Checks the scans that `predicate` selects, one request at a time. */
export async function refreshScans(api, predicate) {
  for (const { serial } of useScanHistory.getState().scans.filter(predicate)) {
    await checkScan(api, serial);
  }
}
