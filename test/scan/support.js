import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { refuseWith } from '../support/fakeApi';
import { createFakeStorage } from '../support/fakeServices';

export const SCAN_ROUTE = 'POST /tickets/scan';
export const COULD_NOT_CHECK = 'We couldn’t check this ticket yet';

/** Returns a handler of SCAN_ROUTE that knows `results` and no other ticket. */
export function answerWith(...results) {
  return ({ body }) =>
    results.find(({ serial }) => serial === body.serial) ??
    refuseWith(404, 'ticket_not_recognised')();
}

/** Returns a storage adapter that holds `scans` in format version 1. */
export function createStorageWith(...scans) {
  const storage = createFakeStorage();
  const write = (key, fields) => storage.setItem(key, JSON.stringify({ version: 1, ...fields }));
  write('fantail.scans', { serials: scans.map(({ serial }) => serial) });
  scans.forEach((scan) => write(`fantail.scans.${scan.serial}`, scan));
  return storage;
}

export const queryCamera = () => screen.UNSAFE_queryByType(CameraView);

export async function findCamera() {
  await screen.findByTestId('camera');
  return queryCamera();
}

export async function showBarcode(data) {
  const camera = await findCamera();
  await act(async () => camera.props.onBarcodeScanned({ type: 'qr', data }));
}
