import { screen } from '@testing-library/react-native';
import { PagedList, Text } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { buildPage } from '../fixtures/page';
import { renderComponent } from '../support/render';

function DrawList() {
  const { api } = useServices();
  const query = usePagedQuery({
    queryKey: ['draws'],
    fetchPage: (cursor) => api.GET('/draws', { params: { query: { cursor } } }),
  });
  return <PagedList query={query} renderItem={({ item }) => <Text>{item.id}</Text>} />;
}

it('appends the page at nextCursor when the end of the list is in view', async () => {
  const getPage = ({ query }) =>
    query.cursor === 'c2' ? buildPage([{ id: 'main-1' }]) : buildPage([{ id: 'main-2' }], 'c2');

  await renderComponent(<DrawList />, { api: { 'GET /draws': getPage } });

  expect(await screen.findByText('main-1')).toBeOnTheScreen();
  expect(screen.getByText('main-2')).toBeOnTheScreen();
});
