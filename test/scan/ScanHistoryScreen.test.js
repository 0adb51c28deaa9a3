import { act, screen } from '@testing-library/react-native';
import { endSession } from '../../state/session';
import { DAY_MS } from '../../utils/time';
import {
  buildOverdueResult,
  buildScan,
  buildScanResult,
  buildSerial,
  buildWinningDraw,
} from '../fixtures/scans';
import { failConnection } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { answerWith, createStorageWith, SCAN_ROUTE } from './support';

function renderHistory(scans, { handler, ...options } = {}) {
  return renderScreen('ScanHistory', {
    isSignedIn: false,
    api: { [SCAN_ROUTE]: handler ?? answerWith(...scans.map(({ result }) => result)) },
    services: { storage: createStorageWith(...scans) },
    ...options,
  });
}

function buildWinner(index, claimBy) {
  const draws = [buildWinningDraw({ claimBy })];
  return buildScan(buildScanResult('winner', { serial: buildSerial(index), draws }));
}

async function clearHistory(user) {
  await user.press(await screen.findByRole('button', { name: 'Clear history' }));
  await user.press(await screen.findByRole('button', { name: 'Clear' }));
}

it('offers scanning when it is empty', async () => {
  const { user, navigation } = await renderHistory([]);

  await user.press(await screen.findByRole('button', { name: 'Scan a ticket' }));

  expect(navigation.getCurrentRoute().name).toBe('Scan');
});

it('totals the unclaimed winnings and lists the earliest deadline first', async () => {
  await renderHistory([
    buildWinner(1, '2099-03-01T00:00:00Z'),
    buildWinner(2, '2099-02-01T00:00:00Z'),
    buildScan(buildScanResult('claimed')),
  ]);

  expect(await screen.findByText('$5.60')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Claim by/).map(({ props }) => props.children)).toEqual([
    'Claim by 1 Feb 2099',
    'Claim by 1 Mar 2099',
  ]);
});

it('counts down the days to a near deadline', async () => {
  await renderHistory([buildWinner(1, new Date(Date.now() + 10 * DAY_MS).toISOString())]);

  expect(await screen.findByText(/^Claim by .* · \d+ days left$/)).toBeOnTheScreen();
});

it('lists an overdue draw as waiting for its result', async () => {
  await renderHistory([buildScan(buildOverdueResult(), { checkedAt: Date.now() })]);

  expect(await screen.findByRole('button', { name: /Waiting for the result/ })).toBeOnTheScreen();
});

it('shows the stored results offline', async () => {
  const scans = [buildScan(buildScanResult('winner'))];

  await renderHistory(scans, { handler: failConnection, isOnline: false });

  expect(await screen.findByText('Winner')).toBeOnTheScreen();
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
});

it('refreshes an undecided ticket by itself', async () => {
  const scans = [buildScan(buildScanResult('not_drawn'))];

  await renderHistory(scans, { handler: buildScanResult('winner') });

  expect(await screen.findByText('Winner')).toBeOnTheScreen();
});

it('does not check a final ticket again', async () => {
  const loser = buildScanResult('not_winner', { serial: buildSerial(1) });
  const scans = [buildScan(loser), buildScan(buildScanResult('not_drawn'))];
  const { api } = await renderHistory(scans, { handler: buildScanResult('winner') });

  await screen.findByText('Winner');

  expect(api.getRequests(SCAN_ROUTE).map(({ body }) => body.serial)).not.toContain(loser.serial);
});

it('still follows live events after a sign-out', async () => {
  const scans = [buildScan(buildScanResult('not_drawn'))];
  const handler = buildScanResult('settling');
  const { api, services } = await renderHistory(scans, { handler, isSignedIn: true });
  await screen.findByText('Prizes being calculated');
  await act(async () => endSession());
  api.setHandler(SCAN_ROUTE, buildScanResult('winner'));

  act(() => services.liveEvents.connection.onRefresh({ resources: ['scans'] }));

  expect(await screen.findByText('Winner')).toBeOnTheScreen();
});

it('does not list an unrecognised ticket as having nothing to claim', async () => {
  await renderHistory([buildScan(null)], { handler: answerWith() });

  expect(await screen.findByText('Check these numbers')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to claim')).toBeNull();
});

it('warns of unclaimed winnings before clearing', async () => {
  const { user } = await renderHistory([buildScan(buildScanResult('winner'))]);

  await user.press(await screen.findByRole('button', { name: 'Clear history' }));

  expect(await screen.findByText(/You still have \$2\.80 to claim/)).toBeOnTheScreen();
});

it('can be cleared', async () => {
  const { user } = await renderHistory([buildScan(buildScanResult('winner'))]);

  await clearHistory(user);

  expect(await screen.findByText('No scanned tickets')).toBeOnTheScreen();
});

it('cancels reminders when it is cleared', async () => {
  const scan = buildScan(buildScanResult('not_drawn'), { reminderAt: Date.now() + DAY_MS });
  const { user, services } = await renderHistory([scan]);

  await clearHistory(user);

  expect(services.push.cancelLocal).toHaveBeenCalledWith(`paper-ticket-${scan.serial}`);
});
