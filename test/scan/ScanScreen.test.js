import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PRESENTATION_GAP_MS } from '../../hooks/useScanner';
import { playHaptic } from '../../utils/haptics';
import { buildScanResult, buildSerial, SERIAL } from '../fixtures/scans';
import { failConnection, neverRespond } from '../support/fakeApi';
import { createFakeCamera } from '../support/fakeCamera';
import { renderScreen } from '../support/render';
import {
  answerWith,
  COULD_NOT_CHECK,
  findCamera,
  queryCamera,
  SCAN_ROUTE,
  showBarcode,
} from './support';

jest.mock('../../utils/haptics');

const WINNER = buildScanResult('winner');
const SECOND_WINNER = buildScanResult('winner', { serial: buildSerial(2) });
const PAID_TICKET = buildScanResult('claimed', { serial: buildSerial(3) });

function renderScanner({ handler, camera, ...options } = {}) {
  return renderScreen('Scan', {
    isSignedIn: false,
    api: { [SCAN_ROUTE]: handler ?? answerWith(WINNER, SECOND_WINNER, PAID_TICKET) },
    services: { camera: createFakeCamera(camera) },
    ...options,
  });
}

function setAppState(appState) {
  AppState.currentState = appState;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(appState)));
}

function advanceDeviceClock(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});
afterEach(() => Date.now.mockRestore?.());

describe('the list of tickets', () => {
  it('adds up what is still to claim', async () => {
    await renderScanner();

    for (const { serial } of [WINNER, SECOND_WINNER, PAID_TICKET]) await showBarcode(serial);

    expect(await screen.findByText('3 tickets checked')).toBeOnTheScreen();
    expect(screen.getByText('$5.60 to claim')).toBeOnTheScreen();
  });

  it('gives one haptic for a new ticket', async () => {
    await renderScanner();

    await showBarcode(PAID_TICKET.serial);
    await showBarcode(PAID_TICKET.serial);

    expect(playHaptic.mock.calls).toEqual([['impact']]);
  });

  it('checks a barcode once, however long it is held in view', async () => {
    const { api } = await renderScanner();

    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await showBarcode(SERIAL);
      advanceDeviceClock(PRESENTATION_GAP_MS / 2);
    }

    expect(api.getRequests(SCAN_ROUTE)).toHaveLength(1);
  });

  it('counts a ticket once when it is presented again', async () => {
    await renderScanner();
    await showBarcode(SERIAL);
    advanceDeviceClock(PRESENTATION_GAP_MS + 1);

    await showBarcode(SERIAL);

    expect(screen.getByText('Already in your list')).toBeOnTheScreen();
    expect(await screen.findByText('$2.80 to claim')).toBeOnTheScreen();
  });

  it('opens the full result from a row', async () => {
    const { user, navigation } = await renderScanner();
    await showBarcode(SERIAL);

    await user.press(await screen.findByRole('button', { name: /ends 7773/ }));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScanResult',
      params: { serial: SERIAL },
    });
  });

  it('shows a ticket as being checked until the server answers', async () => {
    await renderScanner({ handler: neverRespond });

    await showBarcode(SERIAL);

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  it('does not count a failed check as checked', async () => {
    await renderScanner({ handler: failConnection });

    await showBarcode(SERIAL);

    expect(await screen.findByText(COULD_NOT_CHECK)).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 ticket checked')).toBeOnTheScreen();
  });

  it('can be started again', async () => {
    const { user } = await renderScanner();
    await showBarcode(SERIAL);
    await showBarcode(SECOND_WINNER.serial);

    await user.press(screen.getByRole('button', { name: 'Start a new list' }));

    expect(screen.getByText('Point at the square code')).toBeOnTheScreen();
  });

  it('invites scanning while offline', async () => {
    await renderScanner({ isOnline: false });

    expect(await screen.findByText(/Scan anyway/)).toBeOnTheScreen();
  });
});

it.each([
  ['9415007022664', 'That isn’t a Fantail barcode'],
  ['FANTAIL1', 'That’s a favourite’s store code'],
  ['48210937551826047774', 'Ticket not recognised'],
])('explains the barcode %s without sending it', async (data, expectedTitle) => {
  const { api } = await renderScanner();

  await showBarcode(data);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(api.getRequests(SCAN_ROUTE)).toEqual([]);
});

describe('the camera', () => {
  it('turns the torch on only after it is ready', async () => {
    const { user } = await renderScanner();
    await user.press(await screen.findByRole('switch', { name: 'Torch' }));
    expect(queryCamera().props.enableTorch).toBe(false);

    act(() => queryCamera().props.onCameraReady());

    expect(queryCamera().props.enableTorch).toBe(true);
  });

  it('is released when the screen loses focus', async () => {
    const { user } = await renderScanner();
    await findCamera();

    await user.press(screen.getByRole('button', { name: 'Scan history' }));

    expect(queryCamera()).toBeNull();
  });

  it('is released in the background', async () => {
    await renderScanner();
    await findCamera();

    await setAppState('background');

    expect(queryCamera()).toBeNull();
  });

  it('can be retried after it fails to start', async () => {
    const { user } = await renderScanner();
    const camera = await findCamera();
    act(() => camera.props.onMountError({ message: 'In use' }));

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(queryCamera()).not.toBeNull();
  });
});

describe('the camera permission', () => {
  const withPermission = (permission) => ({ camera: { getPermission: async () => permission } });

  it('is not requested before the player asks', async () => {
    const { services } = await renderScanner(withPermission('undetermined'));

    await screen.findByText('Check your paper tickets');

    expect(services.camera.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['undetermined', 'Turn on camera'],
    ['denied', 'Allow camera'],
  ])('can be granted when %s', async (permission, name) => {
    const { user } = await renderScanner(withPermission(permission));

    await user.press(await screen.findByRole('button', { name }));

    expect(await findCamera()).not.toBeNull();
  });

  it.each(['undetermined', 'denied', 'blocked'])('leaves typing open when %s', async (status) => {
    const { user, navigation } = await renderScanner(withPermission(status));

    await user.press(await screen.findByRole('button', { name: 'Type it in' }));

    expect(navigation.getCurrentRoute().name).toBe('EnterSerial');
  });

  it('opens Settings when refused for good', async () => {
    const { user, services } = await renderScanner(withPermission('blocked'));

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.camera.openSettings).toHaveBeenCalled();
  });

  it('is read again on return from Settings', async () => {
    const { services } = await renderScanner(withPermission('blocked'));
    await screen.findByText('Camera access is blocked');
    await setAppState('background');
    services.camera.getPermission = async () => 'granted';

    await setAppState('active');

    expect(await findCamera()).not.toBeNull();
  });
});

describe('a photo', () => {
  async function choosePhoto(scanPhoto) {
    const context = await renderScanner({ camera: { scanPhoto } });
    await context.user.press(await screen.findByRole('button', { name: 'Photo' }));
    return context;
  }

  it('of one ticket opens its result', async () => {
    const { navigation } = await choosePhoto(async () => ['9415007022664', SERIAL]);

    await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ serial: SERIAL }));
  });

  it('of several tickets adds them all to the list', async () => {
    await choosePhoto(async () => [SERIAL, SECOND_WINNER.serial]);

    expect(await screen.findByText('2 tickets checked')).toBeOnTheScreen();
  });

  it.each([
    ['without a barcode', async () => [], 'We couldn’t find a barcode in that photo'],
    ['of a store code', async () => ['FANTAIL1'], 'That’s a favourite’s store code'],
    ['that fails to load', () => Promise.reject(new Error()), 'We couldn’t read that photo'],
  ])('%s is explained', async (_description, scanPhoto, expectedTitle) => {
    await choosePhoto(scanPhoto);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('that is cancelled shows no notice', async () => {
    await choosePhoto(async () => null);

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});
