import { screen } from '@testing-library/react-native';
import FavouritePicker from '../../components/favourites/FavouritePicker';
import { buildExactFourFavourite, buildFavourite } from '../fixtures/favourites';
import { renderComponent } from '../support/render';
import { createFavouritesApi } from './fakeFavouritesApi';

function renderPicker(props, options) {
  return renderComponent(<FavouritePicker visible onClose={jest.fn()} {...props} />, {
    api: createFavouritesApi([buildExactFourFavourite(), buildFavourite()]),
    ...options,
  });
}

it('offers only the favourites of its game', async () => {
  await renderPicker({ game: 'order' });

  expect(await screen.findByText("Jo & Sam's #2")).toBeOnTheScreen();
  expect(screen.queryByText("Nan's Whānau")).toBeNull();
});

it('passes the chosen favourite to onSelect', async () => {
  const onSelect = jest.fn();
  const { user } = await renderPicker({ onSelect });

  await user.press(await screen.findByText("Nan's Whānau"));

  expect(onSelect).toHaveBeenCalledWith(buildFavourite());
});

it('names the game that has no favourites', async () => {
  await renderPicker({ game: 'keno' });

  expect(await screen.findByText('No Keno favourites yet')).toBeOnTheScreen();
});

it('sends a guest to Sign in', async () => {
  const { user, navigation } = await renderPicker({}, { isSignedIn: false });

  await user.press(await screen.findByRole('button', { name: 'Sign in' }));

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});
