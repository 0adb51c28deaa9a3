import { screen, waitFor } from '@testing-library/react-native';
import { findFirstDraw } from '../../utils/subscriptions';
import { buildFavourite } from '../fixtures/favourites';
import { buildGamesPage } from '../fixtures/games';
import { buildPage } from '../fixtures/page';
import { buildPlayer } from '../fixtures/player';
import { buildStartingDrawsPage, buildSubscription } from '../fixtures/subscriptions';
import { buildTicket } from '../fixtures/tickets';
import { refuseWith } from '../support/fakeApi';
import { createFakePush } from '../support/fakePush';
import { renderScreen, renderStack } from '../support/render';

const LINES = [{ numbers: [3, 9, 14, 22, 27, 35] }];
const SUBSCRIBE_LABEL = 'Subscribe for $0.70 a draw';
const HANDLERS = {
  'GET /games': buildGamesPage(),
  'GET /subscription-draws': buildStartingDrawsPage(),
  'POST /subscriptions': buildSubscription(),
  'GET /subscriptions/{id}': buildSubscription(),
};

const findButton = (name) => screen.findByRole('button', { name });

function renderForm({ api, ...options } = {}) {
  const params = { game: 'main', lines: LINES };
  return renderScreen('NewSubscription', { params, api: { ...HANDLERS, ...api }, ...options });
}

async function chooseWednesday(user) {
  await user.press(await screen.findByRole('radio', { name: 'Once a week' }));
  await user.press(screen.getByRole('radio', { name: 'Wednesday' }));
}

it('sends the lines, the chosen draw and a location fix', async () => {
  const { user, api } = await renderForm();
  await chooseWednesday(user);

  await user.press(await findButton(SUBSCRIBE_LABEL));

  await screen.findByText('Subscription started');
  expect(api.getRequests('POST /subscriptions')[0].body).toEqual({
    game: 'main',
    lines: LINES,
    withBonus: false,
    frequency: 'weekly',
    weekday: 'Wed',
    closeTime: '19:30',
    location: expect.objectContaining({ lat: -41.2865 }),
  });
});

it('shows the first draw of the chosen weekday', async () => {
  const { user } = await renderForm();

  await chooseWednesday(user);

  expect(screen.getByText('Wed 20 Jan')).toBeOnTheScreen();
});

it('finds a weekly draw by both its day and its time', () => {
  const draws = ['10:00', '18:00'].map((closeTime) => ({ weekday: 'Fri', closeTime }));

  const draw = findFirstDraw(draws, { frequency: 'weekly', weekday: 'Fri', closeTime: '18:00' });

  expect(draw).toBe(draws[1]);
});

it('warns when a week of draws costs more than the weekly limit', async () => {
  await renderForm({ api: { 'GET /me': buildPlayer({ weeklySpendLimit: 100 }) } });

  expect(await screen.findByText('This is more than your weekly limit')).toBeOnTheScreen();
});

it('sends nothing without a line', async () => {
  const { user, api } = await renderForm({ params: { game: 'main' } });

  await user.press(await findButton('Subscribe'));

  expect(screen.getByText('Pick your numbers, or use Quick pick.')).toBeOnTheScreen();
  expect(api.getRequests('POST /subscriptions')).toHaveLength(0);
});

it('leads to the existing subscription when it is a repeat', async () => {
  const refusal = refuseWith(409, 'subscription_exists', { subscriptionId: '5' });
  const { user, navigation } = await renderForm({ api: { 'POST /subscriptions': refusal } });

  await user.press(await findButton(SUBSCRIBE_LABEL));
  await user.press(await findButton('See it'));

  expect(navigation.getCurrentRoute().params).toEqual({ subscriptionId: '5' });
});

it('clears a refusal when the plan changes', async () => {
  const refusal = refuseWith(409, 'subscription_exists', { subscriptionId: '5' });
  const { user } = await renderForm({ api: { 'POST /subscriptions': refusal } });
  await user.press(await findButton(SUBSCRIBE_LABEL));
  await findButton('See it');

  await chooseWednesday(user);

  expect(screen.queryByRole('button', { name: 'See it' })).toBeNull();
});

it('asks for push permission once a subscription exists', async () => {
  const push = createFakePush({ permission: 'undetermined' });
  const { user } = await renderForm({ services: { push } });

  await user.press(await findButton(SUBSCRIBE_LABEL));

  await waitFor(() => expect(push.requestPermission).toHaveBeenCalledTimes(1));
});

it('removes the chooser and the form from the stack after creation', async () => {
  const form = { name: 'NewSubscription', params: { game: 'main', lines: LINES } };
  const { user, navigation } = await renderStack(
    [{ name: 'Subscriptions' }, { name: 'NewSubscription' }, form],
    { api: HANDLERS },
  );

  await user.press(await findButton(SUBSCRIBE_LABEL));

  await screen.findByText('Subscription started');
  const routeNames = navigation.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Subscriptions', 'SubscriptionDetail']);
});

it.each([
  ['From a ticket', 'GET /tickets', buildTicket({ lines: LINES, withBonus: false })],
  ['From a favourite', 'GET /favourites', buildFavourite({ lines: LINES, withBonus: false })],
])('prefills the lines: %s', async (sourceName, route, source) => {
  const { user } = await renderForm({ params: {}, api: { [route]: buildPage([source]) } });

  await user.press(await findButton(sourceName));
  await user.press(await screen.findByRole('img', { name: /^Line A/ }));

  expect(await findButton(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});
