import {
  expect,
  failRequests,
  goOffline,
  stallRequests,
  stubResponse,
  test,
  waitForPersistedCache,
} from '../support';
import { createFavourite, FAMILY_FAVOURITE, LARGEST_FAVOURITE } from '../support/favourites';

const OTHER_FAVOURITES = [
  { game: 'target', lines: [{ numbers: [0, 4, 1, 9, 8, 8] }] },
  { game: 'keno', lines: [{ numbers: [6, 21, 44, 58, 73] }] },
  { game: 'order', lines: [{ numbers: [12, 4, 29, 7] }], printName: 'Birthdays' },
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('favourites list', async ({ page, signInNewPlayer, captureScreen }) => {
  await page.goto('/favourites');
  await page.getByText('Keep the numbers you love').waitFor();
  await captureScreen('favourites-guest');

  const player = await signInNewPlayer();
  await page.reload();
  await getButton(page, 'Create a favourite').waitFor();
  await captureScreen('favourites-empty');

  await getButton(page, 'Create a favourite').click();
  await captureScreen('favourites-choose-game');
  await getButton(page, 'Close').click();

  for (const favourite of [...OTHER_FAVOURITES, FAMILY_FAVOURITE])
    await createFavourite(player, favourite);
  await page.reload();
  await page.getByText("Nan's Whānau").waitFor();
  await captureScreen('favourites');

  await getButton(page, "Options for Nan's Whānau").click();
  await captureScreen('favourites-options');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen('favourites-deleted');

  await goOffline(page);
  await page.getByText(/Last updated/).waitFor();
  await captureScreen('favourites-offline');
});

test('favourites before they load', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  await stallRequests(page, '/favourites');
  await page.goto('/favourites');
  await getButton(page, 'New favourite').waitFor();
  await captureScreen('favourites-loading');

  await page.goto('/favourites/show/1');
  await page.getByRole('heading', { name: 'Show in store' }).waitFor();
  await captureScreen('show-in-store-loading');

  await failRequests(page, '/favourites');
  await page.goto('/favourites');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('favourites-error');
});

test('favourite picker', async ({ page, signInNewPlayer, captureScreen }) => {
  async function capturePicker(name, expectedText) {
    await page.goto('/buy/main');
    await getButton(page, 'Favourite').click();
    await page.getByRole('dialog').getByText(expectedText).waitFor();
    await captureScreen(name);
  }

  await capturePicker('favourite-picker-guest', 'Play your saved numbers');
  const player = await signInNewPlayer();
  await capturePicker('favourite-picker-empty', 'No Big Six favourites yet');
  await createFavourite(player, { game: 'main', lines: [{ numbers: [4, 10, 15, 23, 29, 37] }] });
  await createFavourite(player);
  await capturePicker('favourite-picker', "Nan's Whānau");
});

test('favourite editor', async ({ page, signInNewPlayer, captureScreen }) => {
  const nameField = page.getByLabel('Name on the ticket');
  await page.goto('/favourites/edit?game=order');
  await getButton(page, 'Add line').waitFor();
  await getButton(page, 'Sign in to save').click();
  await captureScreen('favourite-new-guest');

  const player = await signInNewPlayer();
  const { id } = await createFavourite(player);
  await page.goto(`/favourites/edit/${id}`);
  await getButton(page, 'Edit line D').waitFor();
  await captureScreen('favourite-edit');

  await nameField.fill('Nan \u2665');
  await captureScreen('favourite-edit-emoji');

  await nameField.fill('Ngā Mokopuna o Hēmi!');
  await stubResponse(page, `/favourites/${id}`, { code: 'service_unavailable', details: {} }, 503);
  await getButton(page, 'Save favourite').click();
  await page.getByRole('alert').waitFor();
  await page.getByText(/A name doesn’t prove/).scrollIntoViewIfNeeded();
  await captureScreen('favourite-edit-save-failed');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen('favourite-edit-discard');

  const keno = await createFavourite(player, OTHER_FAVOURITES[1]);
  await page.goto(`/favourites/edit/${keno.id}`);
  await getButton(page, 'Edit line A').waitFor();
  await goOffline(page);
  await captureScreen('favourite-edit-keno-offline');
});

test('show in store', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer();
  const favourites = {
    'show-in-store-largest': await createFavourite(player, LARGEST_FAVOURITE),
    'show-in-store-unnamed': await createFavourite(player, OTHER_FAVOURITES[1]),
    'show-in-store': await createFavourite(player),
  };
  await page.goto('/favourites/show/999999');
  await getButton(page, 'See my favourites').waitFor();
  await captureScreen('show-in-store-deleted');

  for (const [name, { id }] of Object.entries(favourites)) {
    await page.goto(`/favourites/show/${id}`);
    await expect(page.getByRole('img', { name: 'Store code' })).toBeVisible();
    await captureScreen(name);
  }

  await waitForPersistedCache(page, favourites['show-in-store'].storeCode);
  await goOffline(page);
  await page.reload();
  await page
    .getByText(/Last updated/)
    .last()
    .waitFor();
  await captureScreen('show-in-store-offline');

  await getButton(page, 'See lines').click();
  await page.getByText(/A name doesn’t prove/).scrollIntoViewIfNeeded();
  await captureScreen('show-in-store-lines');
});
