// A spend's idempotency key is stored before the request is sent, and removed only once the player
// has been told the outcome. A stored key is resolved, never resent.
import { randomUUID } from 'expo-crypto';
import { useSession } from '../state/session';
import { useSpending } from '../state/spending';
import { ApiError } from './api/ApiError';

/** @typedef {'ticket' | 'instant' | 'topup' | 'withdrawal'} SpendKind */
/**
 * @typedef {object} ResolvedSpend
 * @property {SpendKind} kind
 * @property {object | null} outcome The body of the first response, or null for a void key.
 */

// The field of a key's resolution that repeats the first response.
const OUTCOME_FIELDS = {
  ticket: 'ticket',
  instant: 'instantPlay',
  topup: 'transaction',
  withdrawal: 'transaction',
};

// Keyed by player, so that it outlives a 401 and is never resolved under another account.
const getStorageKey = (playerId) => `fantail.pendingSpend.${playerId}`;

async function readPendingSpend(storage, playerId) {
  return JSON.parse(await storage.getItem(getStorageKey(playerId)));
}

/** A key that cannot be removed is resolved again later, which is harmless. */
export function removePendingSpend(storage, playerId) {
  return storage.removeItem(getStorageKey(playerId)).catch(() => {});
}

/** @returns {Promise<ResolvedSpend>} */
async function resolveSpend(api, { idempotencyKey, kind }) {
  const resolution = await api.POST('/idempotency-keys/{key}/resolve', {
    params: { path: { key: idempotencyKey } },
  });
  const outcome = resolution.status === 'void' ? null : resolution[OUTCOME_FIELDS[kind]];
  return { kind, outcome };
}

/** @returns {Promise<ResolvedSpend | null>} Null when no spend awaits its outcome. */
export async function recoverPendingSpend({ api, storage }, playerId) {
  const pendingSpend = await readPendingSpend(storage, playerId);
  // Resolving the key of a request in flight would void it.
  if (pendingSpend === null || useSpending.getState().isInFlight) return null;
  return resolveSpend(api, pendingSpend);
}

function createUnknownOutcomeError(cause) {
  return new ApiError({ code: 'outcome_unknown', message: 'A spend is unresolved', cause });
}

async function resolveOrFail(api, pendingSpend) {
  try {
    return await resolveSpend(api, pendingSpend);
  } catch (error) {
    throw error.status === 401 ? error : createUnknownOutcomeError(error);
  }
}

/** True when `error` proves that the request had no effect. */
function isDefiniteRefusal({ status, code }) {
  return (status >= 400 && status < 500 && status !== 401) || code === 'payments_unavailable';
}

/** Throws if an earlier spend took effect unseen, so that the player does not pay twice. */
async function checkEarlierSpend({ api, storage }, playerId) {
  const pendingSpend = await readPendingSpend(storage, playerId);
  if (pendingSpend === null) return;
  const { outcome } = await resolveOrFail(api, pendingSpend);
  if (outcome !== null) {
    throw new ApiError({ code: 'earlier_spend_completed', message: 'An earlier spend completed' });
  }
}

async function sendWithStoredKey({ api, storage }, { playerId, kind, send }) {
  const pendingSpend = { idempotencyKey: randomUUID(), kind };
  await storage.setItem(getStorageKey(playerId), JSON.stringify(pendingSpend));
  try {
    return await send(pendingSpend.idempotencyKey);
  } catch (error) {
    if (isDefiniteRefusal(error)) {
      await removePendingSpend(storage, playerId);
      throw error;
    }
    // The session has ended; the key is resolved at this player's next sign-in.
    if (useSession.getState().playerId !== playerId) throw error;

    const { outcome } = await resolveOrFail(api, pendingSpend);
    if (outcome !== null) return outcome;
    await removePendingSpend(storage, playerId);
    throw new ApiError({ code: 'spend_void', message: 'The key was voided', cause: error });
  }
}

/**
 * Calls `spend.send(idempotencyKey)` once and resolves with its outcome, also when the response is
 * lost. The caller calls `removePendingSpend` when it shows that outcome.
 *
 * @param {{ playerId: string, kind: SpendKind, send: (key: string) => Promise<object> }} spend
 */
export async function sendSpend(services, spend) {
  if (useSpending.getState().isInFlight) throw createUnknownOutcomeError();
  useSpending.setState({ isInFlight: true });
  try {
    await checkEarlierSpend(services, spend.playerId);
    return await sendWithStoredKey(services, spend);
  } finally {
    useSpending.setState({ isInFlight: false });
  }
}
