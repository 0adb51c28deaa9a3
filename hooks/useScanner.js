import { useCallback, useRef, useState } from 'react';
import { SCAN_NOTICES } from '../constants/scanStatuses';
import { checkScan } from '../services/scanChecks';
import { addSessionScan, findScan, useScanHistory } from '../state/scanHistory';
import { announceMessage } from '../utils/accessibility';
import { playHaptic } from '../utils/haptics';
import { getUnclaimedCents } from '../utils/scanStatus';
import { summariseScan } from '../utils/scanText';
import { classifyBarcode } from '../utils/serials';
import { SECOND_MS } from '../utils/time';
import { useServices } from './useServices';

// The camera reports a barcode several times a second. A longer gap is a new presentation.
export const PRESENTATION_GAP_MS = 5 * SECOND_MS;

async function checkAndAnnounce(api, serial) {
  await checkScan(api, serial);
  const scan = findScan(serial);
  if (!scan) return;
  if (getUnclaimedCents(scan) > 0) playHaptic('success');
  const { title, value } = summariseScan(scan);
  announceMessage(value ? `${title}, ${value}` : title);
}

/**
 * Turns barcodes from the camera or a photo into scans. `noticeKey` is the key of SCAN_NOTICES
 * that explains the last barcode or photo, if it added no ticket.
 */
export function useScanner() {
  const { api, camera } = useServices();
  const lastSeenTimes = useRef(new Map());
  const [noticeKey, setNoticeKey] = useState(null);
  const [isReadingPhoto, setIsReadingPhoto] = useState(false);

  const showNotice = useCallback((key) => {
    setNoticeKey(key);
    announceMessage(`${SCAN_NOTICES[key].title}. ${SCAN_NOTICES[key].message}`);
  }, []);

  const acceptBarcode = useCallback(
    (data) => {
      const kind = classifyBarcode(data);
      if (kind !== 'ticket') {
        playHaptic('warning');
        showNotice(kind);
        return;
      }
      if (useScanHistory.getState().sessionSerials.includes(data)) {
        showNotice('duplicate');
      } else {
        playHaptic('impact');
        setNoticeKey(null);
      }
      addSessionScan(data);
      checkAndAnnounce(api, data);
    },
    [api, showNotice],
  );

  // Stable, because expo-camera can keep calling the first callback that it was given.
  const handleBarcodeScanned = useCallback(
    ({ data }) => {
      const lastSeenTime = lastSeenTimes.current.get(data) ?? -Infinity;
      lastSeenTimes.current.set(data, Date.now());
      if (Date.now() - lastSeenTime > PRESENTATION_GAP_MS) acceptBarcode(data ?? '');
    },
    [acceptBarcode],
  );

  /** @returns {Promise<string[]>} The serials in the chosen photo. */
  async function scanPhoto() {
    setIsReadingPhoto(true);
    try {
      const barcodes = await camera.scanPhoto();
      if (barcodes === null) return [];
      const serials = [...new Set(barcodes)].filter((data) => classifyBarcode(data) === 'ticket');
      if (serials.length > 0) serials.forEach(acceptBarcode);
      else showNotice(barcodes.length > 0 ? classifyBarcode(barcodes[0]) : 'no_barcode');
      return serials;
    } catch {
      showNotice('unreadable_photo');
      return [];
    } finally {
      setIsReadingPhoto(false);
    }
  }

  const dismissNotice = useCallback(() => setNoticeKey(null), []);

  return { handleBarcodeScanned, scanPhoto, isReadingPhoto, noticeKey, dismissNotice };
}
