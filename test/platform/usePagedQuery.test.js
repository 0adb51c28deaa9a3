import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { buildPage } from '../fixtures/page';
import { renderComponent } from '../support/render';

function DrawList() {
  const { api } = useServices();
  const { data, loadMore } = usePagedQuery({
    queryKey: ['draws'],
    fetchPage: (cursor) => api.GET('/draws', { params: { query: { cursor } } }),
  });
  return (
    <>
      <FlashList data={data} renderItem={({ item }) => <Text>{item.id}</Text>} />
      <Button title="More" onPress={loadMore} />
    </>
  );
}

it('appends the page at nextCursor', async () => {
  const getPage = ({ query }) =>
    query.cursor === 'c2' ? buildPage([{ id: 'main-1' }]) : buildPage([{ id: 'main-2' }], 'c2');
  const { user } = await renderComponent(<DrawList />, { api: { 'GET /draws': getPage } });
  await screen.findByText('main-2');

  await user.press(screen.getByRole('button', { name: 'More' }));

  expect(await screen.findByText('main-1')).toBeOnTheScreen();
  expect(screen.getByText('main-2')).toBeOnTheScreen();
});
