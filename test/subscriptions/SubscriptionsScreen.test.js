import { screen } from '@testing-library/react-native';
import { buildPage } from '../fixtures/page';
import { buildPausedSubscription, buildSubscription } from '../fixtures/subscriptions';
import { failConnection } from '../support/fakeApi';
import { renderScreen } from '../support/render';

const renderList = (handler, options) =>
  renderScreen('Subscriptions', { api: { 'GET /subscriptions': handler }, ...options });

it('shows the game, frequency, status, cost and next draw', async () => {
  await renderList(buildPage([buildSubscription({ frequency: 'weekly', weekday: 'Sat' })]));

  const name = 'Big Six. Every Saturday. Active. 1 line · $0.70 a draw. Next ticket: Sat 16 Jan';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('leaves paused subscriptions out of the weekly total', async () => {
  await renderList(buildPage([buildSubscription(), buildPausedSubscription({ id: '6' })]));

  expect(await screen.findByText('$1.40')).toBeOnTheScreen();
});

it('lists cancelled subscriptions on their own tab', async () => {
  const cancelled = buildPausedSubscription({ status: 'cancelled' });
  const { user } = await renderList(({ query }) =>
    buildPage(query.cancelled === 'true' ? [cancelled] : []),
  );

  await user.press(await screen.findByRole('tab', { name: 'Cancelled' }));

  expect(await screen.findByText('No more tickets')).toBeOnTheScreen();
});

it('does not show a failed request as an empty list', async () => {
  await renderList(failConnection);

  expect(await screen.findByText('We couldn’t load your subscriptions')).toBeOnTheScreen();
});

it('asks a guest to sign in and sends no request', async () => {
  const { api } = await renderList(buildPage([]), { isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.getRequests('GET /subscriptions')).toHaveLength(0);
});
