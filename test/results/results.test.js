import { screen } from '@testing-library/react-native';
import { summariseDraw } from '../../utils/draws';
import { buildDraw } from '../fixtures/draws';
import { buildGame, buildGamesPage } from '../fixtures/games';
import { buildPage } from '../fixtures/page';
import { failConnection, refuseWith } from '../support/fakeApi';
import { renderScreen } from '../support/render';

const NO_NAMED_BALLS = { extraBall: null, bonusBall: null };
const DRAWS = {
  main: buildDraw(),
  bonus: buildDraw({ game: 'bonus', result: [7], ...NO_NAMED_BALLS }),
  keno: buildDraw({ game: 'keno', result: [80, 9, 41], jackpotCents: null, ...NO_NAMED_BALLS }),
  target: buildDraw({ game: 'target', result: [0, 0, 4, 1, 9, 8], ...NO_NAMED_BALLS }),
};

function renderAsGuest(name, params, handlers) {
  const api = {
    'GET /games': buildGamesPage(),
    'GET /draws': ({ query }) => buildPage([DRAWS[query.game]]),
    'GET /draws/{id}': ({ path }) => Object.values(DRAWS).find(({ id }) => path.endsWith(id)),
    ...handlers,
  };
  return renderScreen(name, { params, api, isSignedIn: false });
}

describe('Results', () => {
  it('shows a guest the Big Six numbers in drawn order', async () => {
    await renderAsGuest('Results');

    expect(
      await screen.findByLabelText('Winning numbers: 22, 3, 40, 14, 31, 9. Extra 18. Bonus Ball 7'),
    ).toBeVisible();
  });

  it.each([
    ['Bonus Ball', 'Winning numbers: 7'],
    ['Keno', 'Winning numbers: 9, 41, 80'],
    ['Target', 'Winning numbers: 0, 0, 4, 1, 9, 8'],
  ])('lists the draws of %s', async (gameName, expectedLabel) => {
    const { user } = await renderAsGuest('Results');

    await user.press(screen.getByRole('tab', { name: gameName }));

    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  it('opens Big Six for a link to an unknown game', async () => {
    await renderAsGuest('Results', { game: 'bingo' });

    expect(screen.getByRole('tab', { name: 'Big Six' })).toBeSelected();
  });

  it('plays Bonus Ball as Big Six with the add-on', async () => {
    const { user, navigation } = await renderAsGuest('Results', { game: 'bonus' });

    await user.press(await screen.findByRole('button', { name: 'Play Bonus Ball' }));

    expect(navigation.getCurrentRoute().params).toEqual({ game: 'main', withBonus: true });
  });

  it('keeps the cached draws offline, with their timestamp', async () => {
    const { setOnline } = await renderAsGuest('Results');
    await screen.findByText('Draw 2201');

    await setOnline(false);

    expect(screen.getByText('Draw 2201')).toBeVisible();
    expect(screen.getByText(/(saved|updated).* \d+:\d\d [ap]m/i)).toBeVisible();
  });

  it('loads the draws on a retry', async () => {
    const { user, api } = await renderAsGuest('Results', {}, { 'GET /draws': failConnection });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setHandler('GET /draws', buildPage([DRAWS.main]));

    await user.press(retryButton);

    expect(await screen.findByText('Draw 2201')).toBeVisible();
  });
});

describe('Draw detail', () => {
  const params = { drawId: 'main-2201' };

  it("shows a division's match, dividend and winners", async () => {
    await renderAsGuest('DrawDetail', params);

    expect(await screen.findByText('5 + Extra')).toBeVisible();
    expect(screen.getByText('$20,000.00')).toBeVisible();
    expect(screen.getByText('3 winners')).toBeVisible();
  });

  it('leaves a jackpot without winners out of the total', async () => {
    await renderAsGuest('DrawDetail', params);

    expect(await screen.findByText('$175,500.00')).toBeVisible();
  });

  it('switches to another game of the same draw night', async () => {
    const { user } = await renderAsGuest('DrawDetail', params);

    await user.press(screen.getByRole('tab', { name: 'Bonus Ball' }));

    expect(await screen.findByLabelText('Winning numbers: 7')).toBeVisible();
  });

  it('shows the Keno divisions of the selected spots', async () => {
    const prizeTable = [
      { division: 1, spots: 10, matchCount: 10 },
      { division: 2, spots: 10, matchCount: 0 },
      { division: 7, spots: 2, matchCount: 2 },
    ];
    const handlers = { 'GET /games': buildPage([buildGame('keno', { prizeTable })]) };
    const { user } = await renderAsGuest('DrawDetail', { drawId: 'keno-2201' }, handlers);

    await user.press(await screen.findByRole('radio', { name: '2 spots' }));

    expect(screen.getByText('2 of 2 matched')).toBeVisible();
    expect(screen.queryByText('0 of 10 matched')).toBeNull();
  });

  it('shows no winner counts before settlement', async () => {
    const draw = buildDraw({ status: 'drawn', dividends: [] });
    await renderAsGuest('DrawDetail', params, { 'GET /draws/{id}': draw });

    expect(await screen.findByText('Prizes are being calculated')).toBeVisible();
    expect(screen.queryByText('Winning lines')).toBeNull();
  });

  it('says that an unknown draw was not found', async () => {
    await renderAsGuest('DrawDetail', params, { 'GET /draws/{id}': refuseWith(404, 'not_found') });

    expect(await screen.findByText('We couldn’t find that draw')).toBeVisible();
  });
});

it.each([
  [0, '$1 million jackpot not won'],
  [1, '$1 million jackpot won'],
  [3, '$1 million jackpot shared by 3 lines'],
])('summarises a jackpot with %i winners', (winners, expectedText) => {
  const draw = buildDraw({ dividends: [{ division: 1, amountCents: 1, winners }] });

  expect(summariseDraw(draw).text).toBe(expectedText);
});
