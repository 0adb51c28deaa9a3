import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, sizes, spacing } from '../../styles/theme';
import Button from './Button';
import QueryFallback from './QueryFallback';
import StaleDataNotice from './StaleDataNotice';
import StateView from './StateView';

// FlashList's position keeping misplaces a newest-first list when an item is prepended.
const POSITION_KEEPING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A list with every query state, pull to refresh and paging. `query.data` is an array, as
 * usePagedQuery returns; `items` overrides it.
 */
export default function PagedList({
  query,
  items,
  header,
  skeleton,
  empty,
  errorTitle,
  gap = spacing.md,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(query.refetch);
  const data = items ?? query.data ?? [];
  const Separator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const padding = {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + bottomInset,
  };

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  // FlashList cannot stretch an empty component, so states that fill the screen use a ScrollView.
  if (query.data === undefined || data.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.states, padding]}
      >
        {header}
        <StaleDataNotice query={query} />
        {query.data === undefined ? (
          <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />
        ) : (
          <StateView {...empty} />
        )}
      </ScrollView>
    );
  }

  const hasHeader = Boolean(header) || !isOnline || query.isRefetchError;
  return (
    <FlashList
      data={data}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={hasHeader && styles.header}>
          {header}
          <StaleDataNotice query={query} />
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={POSITION_KEEPING}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={padding}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.link} style={styles.footer} />
    );
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={query.isFetchNextPageError ? 'We couldn’t load more. Try again' : 'Show more'}
      onPress={() => query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  states: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { minHeight: sizes.touchTarget, marginTop: spacing.sm },
});
