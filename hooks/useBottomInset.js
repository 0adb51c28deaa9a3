import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../styles/theme';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The space that content leaves for the home bar or, in a tab, for the raised Scan button. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? spacing.lg : insets.bottom;
}
