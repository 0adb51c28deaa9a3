import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { subscribeToSignOut, useSession } from '../state/session';
import { createPersistOptions, removePlayerQueries } from './queryCache';
import { persistScanHistory, restoreScanHistory } from './scanPersistence';
import { persistSession, restoreSession } from './sessionPersistence';

/**
 * Restores the session, scan history and query cache, then keeps them in step with the device.
 *
 * @returns {Promise<() => void>} Removes every listener.
 */
export async function startApp({ connectivity, storage, tokenStorage }, queryClient) {
  const persistOptions = createPersistOptions({ queryClient, storage });
  // An unreadable cache rejects after it has been discarded, and the app starts without it.
  await Promise.allSettled([
    restoreSession(tokenStorage),
    restoreScanHistory(storage),
    persistQueryClientRestore(persistOptions),
  ]);
  if (useSession.getState().token === null) removePlayerQueries(queryClient);

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const cleanupFunctions = [
    () => appStateSubscription.remove(),
    connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    persistSession(tokenStorage),
    persistScanHistory(storage),
    persistQueryClientSubscribe(persistOptions),
    subscribeToSignOut(() => removePlayerQueries(queryClient)),
  ];
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}
