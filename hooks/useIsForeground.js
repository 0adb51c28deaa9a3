import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS is `inactive` behind a permission prompt or Control Centre, where the screen stays visible.
const getIsForeground = () => AppState.currentState !== 'background';

export function useIsForeground() {
  return useSyncExternalStore(subscribe, getIsForeground);
}
