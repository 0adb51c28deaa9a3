import { act, screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../hooks/useScans';
import { REQUEST_TIMEOUT_MS } from '../../services/api/client';
import { buildScanResult, SERIAL } from '../fixtures/scans';
import { failConnection, neverRespond } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { COULD_NOT_CHECK, SCAN_ROUTE } from './support';

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderResult(handler) {
  return renderScreen('ScanResult', { params: { serial: SERIAL }, api: { [SCAN_ROUTE]: handler } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('says that it could not check a ticket after a timeout', async () => {
  await renderResult(neverRespond);

  await advanceTimers(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText(COULD_NOT_CHECK)).toBeOnTheScreen();
});

it.each([
  ['a failed check', failConnection, COULD_NOT_CHECK],
  ['a draw that is being settled', buildScanResult('settling'), 'Prizes being calculated'],
])('polls after %s', async (_description, handler, firstTitle) => {
  const { api } = await renderResult(handler);
  await screen.findByText(firstTitle);
  api.setHandler(SCAN_ROUTE, buildScanResult('winner'));

  await advanceTimers(POLL_INTERVAL_MS);

  expect(await screen.findByText('This ticket won')).toBeOnTheScreen();
});

it('does not poll before the time of the draw', async () => {
  const { api } = await renderResult(buildScanResult('not_drawn'));
  await screen.findByText('Draw not yet held');
  const requestCount = api.getRequests(SCAN_ROUTE).length;

  await advanceTimers(POLL_INTERVAL_MS);

  expect(api.getRequests(SCAN_ROUTE)).toHaveLength(requestCount);
});
