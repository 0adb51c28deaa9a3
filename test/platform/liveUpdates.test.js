import { act, screen } from '@testing-library/react-native';
import { Text } from '../../components/ui';
import { MAX_REFETCH_DELAY_MS, MIN_REFETCH_DELAY_MS } from '../../hooks/useLiveUpdates';
import { useWallet } from '../../hooks/useWallet';
import { endSession } from '../../state/session';
import { buildWallet } from '../fixtures/player';
import { renderComponent } from '../support/render';

function Balance() {
  return <Text>{useWallet().data?.balanceCents}</Text>;
}

/** Shows a balance of 2000, which the server then changes to 5000. */
async function renderBalance() {
  const app = await renderComponent(<Balance />);
  await screen.findByText('2000');
  app.api.setHandler('GET /wallet', buildWallet({ balanceCents: 5000 }));
  return { ...app, liveEvents: app.services.liveEvents };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('refetches a resource at once for a player event', async () => {
  const { liveEvents } = await renderBalance();

  act(() => liveEvents.connection.onRefresh({ resources: ['wallet'], broadcast: false }));
  await advanceTime(1);

  expect(screen.getByText('5000')).toBeOnTheScreen();
});

it('does not refetch a resource that the event omits', async () => {
  const { api, liveEvents } = await renderBalance();

  act(() => liveEvents.connection.onRefresh({ resources: ['draws'], broadcast: false }));
  await advanceTime(MAX_REFETCH_DELAY_MS);

  expect(api.getRequests('GET /wallet')).toHaveLength(1);
});

it.each([
  [0, MIN_REFETCH_DELAY_MS],
  [0.5, (MIN_REFETCH_DELAY_MS + MAX_REFETCH_DELAY_MS) / 2],
])(
  'with a random value of %d, delays the refetch for a broadcast by %d ms',
  async (randomValue, expectedDelayMs) => {
    const { api, liveEvents } = await renderBalance();
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

    liveEvents.connection.onRefresh({ resources: ['wallet'], broadcast: true });

    await advanceTime(expectedDelayMs - 1);
    expect(api.getRequests('GET /wallet')).toHaveLength(1);
    await advanceTime(1);
    expect(api.getRequests('GET /wallet')).toHaveLength(2);
  },
);

it('refetches after the socket reconnects', async () => {
  const { liveEvents } = await renderBalance();

  liveEvents.connection.onReconnect();
  await advanceTime(MAX_REFETCH_DELAY_MS);

  expect(await screen.findByText('5000')).toBeOnTheScreen();
});

it('reconnects without the token after sign-out', async () => {
  const { liveEvents } = await renderBalance();

  act(() => endSession());

  expect(liveEvents.connection.token).toBeNull();
});
