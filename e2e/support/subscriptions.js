import { writeStorage } from './device';
import { buildLocation, guestApi } from './server';

// The names that the stand-in in dev/browser/push.js uses.
const PUSH_STATE_KEY = 'fantail.dev.push';
const TAP_EVENT_TYPE = 'fantail.dev.notificationTap';

/** Creates a subscription. By default it is one Big Six line, at 70 cents, for every draw. */
export function createSubscription(player, plan) {
  return player.api.post('/subscriptions', {
    game: 'main',
    lines: [{ numbers: [1, 2, 4, 5, 6, 7] }],
    frequency: 'everyDraw',
    location: buildLocation(),
    ...plan,
  });
}

/** Sets the state of the push stand-in: see DEFAULT_STATE in dev/browser/push.js. */
export function setPushState(page, state) {
  return writeStorage(page, PUSH_STATE_KEY, state);
}

/** Returns the pushes that the server has sent to the device of `page`. */
export async function listDevicePushes(page) {
  const state = await page.evaluate((key) => localStorage.getItem(key), PUSH_STATE_KEY);
  const { push } = await guestApi.get('/dev/messages');
  return push.filter(({ token }) => token === JSON.parse(state).token);
}

export function tapNotification(page, data) {
  return page.evaluate(
    ([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })),
    [TAP_EVENT_TYPE, data],
  );
}
