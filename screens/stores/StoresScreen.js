import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import SearchOriginNotice from '../../components/stores/SearchOriginNotice';
import StoreCard from '../../components/stores/StoreCard';
import StoreMapPanel from '../../components/stores/StoreMapPanel';
import StoreSearchBar from '../../components/stores/StoreSearchBar';
import { Notice, PagedList, Screen, SectionHeading, SkeletonRows } from '../../components/ui';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useServerTime } from '../../hooks/useServerTime';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../styles/theme';
import { chooseSearchRegion } from '../../utils/mapRegion';
import { searchStores } from '../../utils/storeSearch';
import { formatCount } from '../../utils/text';

const NO_STORES_STATE = {
  icon: 'storefront-outline',
  title: 'No stores are listed yet',
  message: 'Check back soon. You can still play online.',
};

function formatListHeading({ townQuery, origin, resultCount }) {
  if (townQuery) return `${formatCount(resultCount, 'store')} found`;
  return origin ? 'Nearest to you' : 'All stores, by town';
}

export default function StoresScreen() {
  const query = useStores();
  const nowMs = useServerTime();
  const { status, origin, requestOrigin } = useSearchOrigin();
  const [typedTown, setTypedTown] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const townQuery = useDeferredValue(typedTown.trim());
  const results = useMemo(
    () => searchStores(query.data ?? [], { townQuery, origin }),
    [query.data, townQuery, origin],
  );
  const region = useMemo(
    () => chooseSearchRegion(results, { townQuery, origin }),
    [results, townQuery, origin],
  );
  const noMatchTitle = `No stores in “${townQuery}”`;
  const noMatchState = {
    icon: 'map-search-outline',
    badge: '?',
    title: noMatchTitle,
    message: 'Check the spelling, or try a town nearby.',
    action: { label: 'Show all stores', variant: 'secondary', onPress: () => setTypedTown('') },
  };

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  return (
    <Screen title="Stores" scroll={false}>
      <StoreSearchBar
        townQuery={typedTown}
        onChangeTownQuery={setTypedTown}
        isMapShown={isMapShown}
        onToggleMap={toggleMap}
      />
      {isMapShown && query.data?.length > 0 ? (
        <StoreMapPanel
          stores={query.data}
          region={region}
          origin={origin}
          nowMs={nowMs}
          notice={results.length === 0 && <Notice tone="neutral" title={noMatchTitle} />}
          onShowList={toggleMap}
        />
      ) : (
        <PagedList
          // A new search starts at the top of the list.
          key={townQuery}
          query={query}
          items={results}
          extraData={nowMs}
          keyExtractor={({ store }) => store.id}
          renderItem={({ item }) => <StoreCard {...item} nowMs={nowMs} />}
          gap={spacing.sm}
          keyboardDismissMode="on-drag"
          header={
            results.length > 0 && (
              <>
                {!origin && !townQuery && (
                  <SearchOriginNotice status={status} onRequestOrigin={requestOrigin} />
                )}
                <SectionHeading
                  variant="overline"
                  title={formatListHeading({ townQuery, origin, resultCount: results.length })}
                />
              </>
            )
          }
          skeleton={<SkeletonRows count={7} />}
          empty={townQuery ? noMatchState : NO_STORES_STATE}
          errorTitle="We couldn’t load the stores"
        />
      )}
    </Screen>
  );
}
