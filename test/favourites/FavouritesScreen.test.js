import { screen, waitFor } from '@testing-library/react-native';
import { buildExactFourFavourite, buildFavourite } from '../fixtures/favourites';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderApp, renderScreen } from '../support/render';
import { createFavouritesApi } from './fakeFavouritesApi';

const NAME = "Nan's Whānau";

const findButton = (name) => screen.findByRole('button', { name });

function renderList(favourites = [buildFavourite()], handlers = {}) {
  return renderScreen('Favourites', { api: { ...createFavouritesApi(favourites), ...handlers } });
}

async function chooseOption(user, option) {
  await user.press(await findButton(`Options for ${NAME}`));
  await user.press(await findButton(option));
}

it('shows the name, lines and price of a favourite', async () => {
  await renderList();

  expect(await screen.findByText(NAME)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Line A: 3, 9, 14, 22, 27, 35. Bonus Ball 7' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 lines · $3.00 a draw')).toBeOnTheScreen();
});

it('titles an unnamed favourite with its New Zealand date', async () => {
  await renderList([buildFavourite({ printName: null })]);

  expect(await screen.findByText('Saved 9 Jan 2027')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderScreen('Favourites', { isSignedIn: false });

  expect(await screen.findByText('Keep the numbers you love')).toBeOnTheScreen();
});

it('opens the editor for the chosen game from the empty state', async () => {
  const { user, navigation } = await renderList([]);

  await user.press(await findButton('Create a favourite'));
  await user.press(await findButton(/Keno/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EditFavourite',
    params: { game: 'keno' },
  });
});

it('does not show a failed request as an empty list', async () => {
  await renderList([], { 'GET /favourites': failConnection });

  expect(await screen.findByText('We couldn’t load your favourites')).toBeOnTheScreen();
});

it('loads the store codes before the tab is opened', async () => {
  const { api } = await renderApp({ api: createFavouritesApi() });

  await waitFor(() => expect(api.getRequests('GET /favourites')).toHaveLength(1));
});

it('opens Buy with the same numbers in the same order', async () => {
  const { user, navigation } = await renderList([buildExactFourFavourite()]);

  await user.press(await findButton(/Play online/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Buy',
    params: { game: 'order', lines: [{ numbers: [12, 4, 29, 7] }] },
  });
});

it('duplicates a favourite', async () => {
  const { user } = await renderList();

  await chooseOption(user, 'Duplicate');

  await waitFor(() => expect(screen.getAllByText(NAME)).toHaveLength(2));
});

it('explains the limit when a duplicate is refused', async () => {
  const refusal = refuseWith(409, 'favourite_limit_reached', { maxCount: 100 });
  const { user } = await renderList(undefined, { 'POST /favourites': refusal });

  await chooseOption(user, 'Duplicate');

  expect(await screen.findByText(/up to 100 favourites/)).toBeOnTheScreen();
});

it('removes a deleted favourite from the list', async () => {
  const { user } = await renderList();

  await chooseOption(user, 'Delete');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('restores a deleted favourite with Undo', async () => {
  const { user } = await renderList();
  await chooseOption(user, 'Delete');

  await user.press(await findButton('Undo'));

  expect(await screen.findByText(NAME)).toBeOnTheScreen();
});

it('offers to retry an Undo that failed', async () => {
  const { user } = await renderList(undefined, { 'POST /favourites/{id}/restore': failConnection });
  await chooseOption(user, 'Delete');

  await user.press(await findButton('Undo'));

  expect(await findButton('Try again')).toBeOnTheScreen();
});

it('keeps a favourite whose deletion failed', async () => {
  const { user } = await renderList(undefined, { 'DELETE /favourites/{id}': failConnection });

  await chooseOption(user, 'Delete');

  expect(await screen.findByText(/couldn’t reach Fantail/)).toBeOnTheScreen();
  expect(screen.getByText(NAME)).toBeOnTheScreen();
});
