import QueryFallback from './QueryFallback';
import StaleDataNotice from './StaleDataNotice';
import StateView from './StateView';

/**
 * Renders `children(query.data)`, or the state that stands in for it. Cached data takes precedence
 * over an error. `empty` holds the StateView props for data that satisfies `isEmpty`.
 */
export default function QueryState({ query, skeleton, errorTitle, isEmpty, empty, children }) {
  if (query.data === undefined)
    return <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />;
  return (
    <>
      <StaleDataNotice query={query} />
      {isEmpty?.(query.data) ? <StateView {...empty} /> : children(query.data)}
    </>
  );
}
