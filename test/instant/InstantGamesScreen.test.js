import { screen, waitFor } from '@testing-library/react-native';

import { buildInstantGamesPage, buildInstantPlay } from '../fixtures/instant';
import { buildPage } from '../fixtures/page';
import { buildWallet } from '../fixtures/player';
import { refuseWith } from '../support/fakeApi';
import { renderScreen } from '../support/render';

const findButton = (name) => screen.findByRole('button', { name });

function renderWithGames(name, { api, ...options } = {}) {
  return renderScreen(name, {
    api: { 'GET /instant/games': buildInstantGamesPage(), 'GET /tickets': buildPage([]), ...api },
    ...options,
  });
}

async function openGameSheet(options) {
  const view = await renderWithGames('InstantGames', options);
  await view.user.press(await findButton(/^Pāua Shells/));
  return view;
}

describe('the game list', () => {
  it('shows a guest the price, top prize and odds', async () => {
    await renderWithGames('InstantGames', { isSignedIn: false });

    expect(await findButton(/^Golden Bay/)).toHaveAccessibleName(
      /Top prize \$25,000\. \$5 a play\. 1 in 3\.2 wins a prize/,
    );
  });

  it('opens the play that it bought', async () => {
    const { user, api, navigation } = await openGameSheet({
      api: { 'POST /instant/play': buildInstantPlay() },
    });

    await user.press(await findButton('Play for $2.00'));

    await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ playId: '12' }));
    expect(api.getRequests('POST /instant/play')).toMatchObject([
      { body: { gameId: 'paua-shells' } },
    ]);
  });

  it('sends a guest to Sign in', async () => {
    const { user, navigation } = await openGameSheet({ isSignedIn: false });

    await user.press(await findButton('Sign in to play'));

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });

  it('blocks a purchase offline', async () => {
    const { setOnline } = await openGameSheet();

    await setOnline(false);

    expect(await findButton('Play for $2.00')).toBeDisabled();
  });
});

describe('an unrevealed prize', () => {
  it.each([
    [2800, 'Wallet, $18.00'],
    [400, 'Wallet, $0.00'],
  ])('is left out of a balance of %i cents in the header', async (balanceCents, expectedLabel) => {
    const wallet = buildWallet({ balanceCents, unrevealedPrizeCents: 1000 });

    await renderWithGames('Tickets', { api: { 'GET /wallet': wallet } });

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  it('is left out of the shortfall dialog', async () => {
    const details = { costCents: 200, availableCents: 130, shortfallCents: 70 };
    const { user } = await openGameSheet({
      api: {
        'GET /wallet': buildWallet({ balanceCents: 130, unrevealedPrizeCents: 100 }),
        'POST /instant/play': refuseWith(402, 'insufficient_funds', details),
      },
    });
    await screen.findByText('You have $0.30 to play with');

    await user.press(await findButton('Play for $2.00'));

    expect(await screen.findByText('$1.70')).toBeOnTheScreen();
  });
});

describe('My tickets', () => {
  it('lists an unfinished play without its prize', async () => {
    await renderWithGames('Tickets', {
      api: { 'GET /instant/plays': buildPage([buildInstantPlay()]) },
    });

    expect(await findButton(/^Pāua Shells/)).toHaveAccessibleName(
      'Pāua Shells. Finish game. Mon 11 Jan, 2:14 pm · $2.00',
    );
  });

  it('lists a past play under Instant', async () => {
    const pastPlay = buildInstantPlay({ revealedAt: '2027-01-11T01:15:00Z' });
    const listPlays = ({ query }) => buildPage(query.revealed === 'false' ? [] : [pastPlay]);
    const { user } = await renderWithGames('Tickets', { api: { 'GET /instant/plays': listPlays } });

    await user.press(await screen.findByRole('tab', { name: 'Instant' }));

    expect(await findButton(/^Pāua Shells. Won \$10/)).toBeOnTheScreen();
  });
});
