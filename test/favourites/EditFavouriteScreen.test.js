import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFavourite } from '../fixtures/favourites';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderStack } from '../support/render';
import { createFavouritesApi } from './fakeFavouritesApi';

const NEW_PARAMS = { game: 'order', lines: [{ numbers: [12, 4, 29, 7] }] };
const SAVED_PARAMS = { favouriteId: '1' };

const findButton = (name) => screen.findByRole('button', { name });
const getNameField = () => screen.getByLabelText('Name on the ticket');
const enterName = (name) => fireEvent.changeText(getNameField(), name);

/** Renders the editor above the Favourites tab, and waits for the game's rules. */
async function renderEditor(params, options) {
  const tabs = { name: 'Tabs', state: { routes: [{ name: 'Favourites' }] } };
  const rendered = await renderStack([tabs, { name: 'EditFavourite', params }], {
    api: createFavouritesApi([buildFavourite()]),
    ...options,
  });
  await findButton('Add line');
  return { ...rendered, save: async () => rendered.user.press(await findButton(/save/i)) };
}

describe('print name', () => {
  it('is previewed and counted as it will print', async () => {
    await renderEditor(NEW_PARAMS);

    enterName('Nan\u2019s Wha\u0304nau');

    expect(
      screen.getByRole('img', { name: "Ticket preview with the name Nan's Whānau" }),
    ).toBeOnTheScreen();
    expect(screen.getByText('12 of 20')).toBeOnTheScreen();
  });

  it('is not saved with an emoji, and the message names it', async () => {
    const { api, save } = await renderEditor(NEW_PARAMS);
    enterName('Lucky \u{1f340}');

    await save();

    expect(screen.getByText(/can’t print \u{1f340}/u)).toBeOnTheScreen();
    expect(api.getRequests('POST /favourites')).toHaveLength(0);
  });

  it('comes with a warning that it does not prove ownership', async () => {
    await renderEditor(NEW_PARAMS);

    expect(screen.getByText(/doesn’t prove who owns a ticket/)).toBeOnTheScreen();
  });

  it('is not offered for Keno', async () => {
    await renderEditor({ game: 'keno' });

    expect(screen.queryByLabelText('Name on the ticket')).toBeNull();
  });
});

describe('saving', () => {
  it('sends the numbers that the editor was opened with, in order', async () => {
    const { api, save } = await renderEditor(NEW_PARAMS);
    enterName('Birthdays');

    await save();

    await screen.findByText('Saved to Favourites');
    expect(api.getRequests('POST /favourites')[0].body).toEqual({
      ...NEW_PARAMS,
      withBonus: false,
      printName: 'Birthdays',
    });
  });

  it('shows an edit in the list even if the refetch fails', async () => {
    const { api, navigation, save } = await renderEditor(SAVED_PARAMS);
    api.setHandler('GET /favourites', failConnection);
    enterName('Koro');

    await save();

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Favourites'));
    expect(await findButton('Options for Koro')).toBeOnTheScreen();
  });

  it('asks for numbers when there are none', async () => {
    const { save } = await renderEditor({ game: 'main' });

    await save();

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick your numbers/);
  });

  it('keeps the typed name after a failure', async () => {
    const { api, save } = await renderEditor(NEW_PARAMS);
    api.setHandler('POST /favourites', failConnection);
    enterName('Birthdays');

    await save();

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach Fantail/);
    expect(getNameField()).toHaveDisplayValue('Birthdays');
  });

  it('keeps the typed name when the session has expired', async () => {
    const { api, navigation, save } = await renderEditor(SAVED_PARAMS);
    api.setHandler('PUT /favourites/{id}', refuseWith(401, 'unauthorized'));
    enterName('Koro');

    await save();

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SignIn'));
    expect(screen.getByDisplayValue('Koro', { includeHiddenElements: true })).toBeTruthy();
  });

  it('sends a guest to Sign in', async () => {
    const { navigation, user } = await renderEditor(NEW_PARAMS, { isSignedIn: false });

    await user.press(await findButton('Sign in to save'));

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });
});

describe('leaving', () => {
  it('asks first when there are unsaved changes', async () => {
    const { user } = await renderEditor(SAVED_PARAMS);
    enterName('Koro');

    await user.press(await findButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not ask when nothing has changed', async () => {
    const { user, navigation } = await renderEditor(SAVED_PARAMS);

    await user.press(await findButton('Back'));

    expect(navigation.getCurrentRoute().name).toBe('Favourites');
  });

  it('by deleting can be undone after the editor has closed', async () => {
    const { user, navigation } = await renderEditor(SAVED_PARAMS);
    await user.press(await findButton('Delete favourite'));
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Favourites'));

    await user.press(await findButton('Undo'));

    expect(await findButton("Options for Nan's Whānau")).toBeOnTheScreen();
  });
});
