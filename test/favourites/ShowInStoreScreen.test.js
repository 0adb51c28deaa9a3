import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildFavourite } from '../fixtures/favourites';
import { renderStack } from '../support/render';
import { createFavouritesApi } from './fakeFavouritesApi';

const findButton = (name) => screen.findByRole('button', { name });

function renderShowInStore(favouriteId) {
  const stack = [{ name: 'Tabs' }, { name: 'ShowInStore', params: { favouriteId } }];
  return renderStack(stack, { api: createFavouritesApi([buildFavourite()]) });
}

async function renderStoreCode() {
  const rendered = await renderShowInStore('1');
  await screen.findByRole('img', { name: 'Store code' });
  return rendered;
}

it('shows the name, game and price with the code', async () => {
  await renderStoreCode();

  expect(screen.getByText("Nan's Whānau")).toBeOnTheScreen();
  expect(screen.getByText('Big Six + Bonus Ball · 2 lines')).toBeOnTheScreen();
  expect(screen.getByText('$3.00 a draw at any Fantail store')).toBeOnTheScreen();
});

it('keeps the code offline, with the time of the cache', async () => {
  const { setOnline } = await renderStoreCode();

  await setOnline(false);

  expect(screen.getByRole('img', { name: 'Store code' })).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

it('lists the lines on request', async () => {
  const { user } = await renderStoreCode();

  await user.press(await findButton('See lines'));

  expect(screen.getByRole('img', { name: /Line B: 1, 8, 17/ })).toBeOnTheScreen();
});

it('says so when the favourite has been deleted', async () => {
  await renderShowInStore('404');

  expect(await screen.findByText('We couldn’t find that favourite')).toBeOnTheScreen();
});

it('brightens the display', async () => {
  const { services } = await renderStoreCode();

  expect(services.display.brighten).toHaveBeenCalledTimes(1);
  expect(services.display.restore).not.toHaveBeenCalled();
});

it('restores the display when it closes', async () => {
  const { user, services } = await renderStoreCode();

  await user.press(await findButton('Close'));

  expect(services.display.restore).toHaveBeenCalledTimes(1);
});

it('restores the display when the player leaves the app', async () => {
  AppState.addEventListener.mockClear();
  const { services } = await renderStoreCode();
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

  await act(async () => listeners.forEach((listener) => listener('inactive')));

  expect(services.display.restore).toHaveBeenCalledTimes(1);
});

it('suggests a screenshot when sharing fails', async () => {
  const { user, services } = await renderStoreCode();
  services.imageSharing.shareView.mockRejectedValue(new Error('No share sheet'));

  await user.press(await findButton('Share as an image'));

  expect(await screen.findByText(/A screenshot works/)).toBeOnTheScreen();
});
