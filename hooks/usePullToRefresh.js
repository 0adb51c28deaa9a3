import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../styles/theme';

/**
 * Returns the `refreshControl` element for a scroll view, or undefined without `onRefresh`.
 * It spins only for a pull, not for background refetches.
 */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.raised}
    />
  );
}
