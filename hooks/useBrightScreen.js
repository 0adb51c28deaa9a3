import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Keeps the display bright and awake while the screen is focused and the app is in the foreground. */
export function useBrightScreen() {
  const { display } = useServices();

  useFocusEffect(
    useCallback(() => {
      display.brighten();
      // iOS keeps an app's brightness after the player leaves the app.
      const subscription = AppState.addEventListener('change', (appState) =>
        appState === 'active' ? display.brighten() : display.restore(),
      );
      return () => {
        subscription.remove();
        display.restore();
      };
    }, [display]),
  );
}
