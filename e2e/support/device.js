import { API_URL, APP_URL } from './environment';
import { createClient } from './server';

// The keys that the stand-ins in dev/browser read.
const SESSION_KEY = 'fantail.session';
const LOCATION_KEY = 'fantail.dev.location';
const OFFLINE_KEY = 'fantail.test.offline';

/** Writes to the app's localStorage, also before the first `page.goto`. */
export async function writeStorage(page, key, value) {
  // Metro's status page gives the app's origin without loading the app.
  if (page.url() === 'about:blank') await page.goto(`${APP_URL}/status`);
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, JSON.stringify(value)]);
}

/** Stores the session of `token`, which the next page load restores. */
export async function storeSession(page, token) {
  const { id: playerId } = await createClient(token).get('/me');
  await writeStorage(page, SESSION_KEY, { token, playerId });
}

/** Sets the state of the location stand-in: see DEFAULT_STATE in dev/browser/location.js. */
export function setLocation(page, state) {
  return writeStorage(page, LOCATION_KEY, state);
}

/** Makes `navigator.onLine` follow `goOffline` and `goOnline`. */
export function installConnectivityOverride(context) {
  return context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
  }, OFFLINE_KEY);
}

/** Cuts the app off from the API. Unlike `context.setOffline`, the page can still reload. */
export async function goOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await writeStorage(page, OFFLINE_KEY, true);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function goOnline(page) {
  await page.unroute(`${API_URL}/**`);
  await writeStorage(page, OFFLINE_KEY, false);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Waits until the persisted query cache holds `text`. The app writes it at most once a second. */
export function waitForPersistedCache(page, text) {
  return page.waitForFunction(
    (expectedText) => localStorage.getItem('fantail.queryCache')?.includes(expectedText),
    text,
  );
}

function matchApiPath(path) {
  return (url) => url.origin === API_URL && url.pathname === path;
}

/** Answers every request to `path` with `body`, for a state that is impractical to set up. */
export function stubResponse(page, path, body, status = 200) {
  return page.route(matchApiPath(path), (route) =>
    route.fulfill({ status, json: body, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Fails every request to `path`, for an error state. */
export function failRequests(page, path) {
  return page.route(matchApiPath(path), (route) => route.abort('connectionfailed'));
}

/** Leaves every request to `path` unanswered, for a loading state. */
export function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}
