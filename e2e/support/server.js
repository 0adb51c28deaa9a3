import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

const WELLINGTON = { lat: -41.2865, lng: 174.7762 };
export const SYDNEY = { lat: -33.8688, lng: 151.2093 };

/** Returns the `location` field of a spend request. */
export function buildLocation() {
  return { ...WELLINGTON, fixTimestamp: new Date().toISOString() };
}

/** Returns an API client for `token` whose methods resolve with the body and throw on a refusal. */
export function createClient(token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson && text ? JSON.parse(text) : text;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export const guestApi = createClient();

export function createTerminalClient() {
  return createClient(require('../../dev/accounts.json').terminalKey);
}

/** Creates a verified player with a verified bank account. */
export async function createPlayer({ balanceCents = 2000, ...fields } = {}) {
  const player = await guestApi.post('/dev/players', { balanceCents, ...fields });
  return { ...player, api: createClient(player.token) };
}

export async function getNextDraw(game) {
  const { items } = await guestApi.get('/games');
  return items.find(({ code }) => code === game).nextDraw;
}

/** Closes, publishes and settles the open draw. `outcome` is `{ result, extraBall, bonusBall }`. */
export function runDraw(game, outcome) {
  return guestApi.post('/dev/draws/run', { game, ...outcome });
}

async function buildOrder({ game = 'main', ...fields }) {
  const { id: drawId } = await getNextDraw(game);
  return { game, drawId, drawCount: 1, withBonus: false, ...fields };
}

/** Sells `order`, `{ lines, game?, withBonus?, drawCount? }`, for the open draw. */
export async function sellPaperTicket(order) {
  return createTerminalClient().post('/terminal/tickets', await buildOrder(order));
}

/** Buys `order`, as for `sellPaperTicket`, from the wallet of `player`. */
export async function buyTicket(player, order) {
  return player.api.post('/tickets', { ...(await buildOrder(order)), location: buildLocation() });
}
