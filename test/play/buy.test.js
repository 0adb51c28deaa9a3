import { act, screen } from '@testing-library/react-native';

import { buildFavourite } from '../fixtures/favourites';
import { buildGamesPage } from '../fixtures/games';
import { buildPage } from '../fixtures/page';
import { renderStack } from '../support/render';

const LINE = { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 };

async function renderBuy(params, api) {
  const app = await renderStack(
    [{ name: 'ChooseGame' }, { name: 'Buy', params: { game: 'main', ...params } }],
    {
      api: { 'GET /games': buildGamesPage(), ...api },
    },
  );
  await screen.findByRole('button', { name: 'Review ticket' });
  return { ...app, press: (label) => app.user.press(screen.getByLabelText(label)) };
}

it('prices 4 lines with Bonus Ball at $6.00', async () => {
  await renderBuy({ lines: Array(4).fill(LINE), withBonus: true });
  expect(screen.getByText('$6.00')).toBeOnTheScreen();
});

it('multiplies the cost by the number of draws', async () => {
  const { press } = await renderBuy({ lines: [LINE] });
  await press('More draws');
  expect(screen.getByText('$1.40')).toBeOnTheScreen();
});

it('passes the order and the draw on sale to Confirm', async () => {
  const { navigation, press } = await renderBuy({ lines: [LINE], withBonus: true });
  await press('Review ticket');
  expect(navigation.getCurrentRoute().params).toEqual({
    game: 'main',
    lines: [LINE],
    withBonus: true,
    drawCount: 1,
    drawId: 'main-2202',
  });
});

it('names the unfinished line instead of opening Confirm', async () => {
  const { navigation, press } = await renderBuy({ withBonus: true });
  await press('Number 5');
  await press('Review ticket');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Line A needs 5 more numbers and a Bonus Ball.',
  );
  expect(navigation.getCurrentRoute().name).toBe('Buy');
});

it('selects the unfinished line when Review is refused', async () => {
  const { press } = await renderBuy({ lines: [LINE, { numbers: [1, 2] }] });
  await press('Review ticket');
  expect(screen.getByRole('radio', { name: 'Line B, not finished' })).toBeChecked();
});

it('shows the cost of Bonus Ball before it is picked', async () => {
  const { press } = await renderBuy({ lines: [{ numbers: LINE.numbers }] });
  await press('Bonus Ball');
  expect(screen.getByText('$1.50')).toBeOnTheScreen();
});

describe('loading a favourite', () => {
  const favourite = buildFavourite({
    printName: 'Birthdays',
    lines: [LINE, LINE],
    withBonus: true,
  });

  async function loadFavourite(lines) {
    const { press, user } = await renderBuy(
      { lines },
      { 'GET /favourites': buildPage([favourite]) },
    );
    await press('Favourite');
    await user.press(await screen.findByText('Birthdays'));
  }

  it('fills an empty ticket, with its add-on', async () => {
    await loadFavourite([]);
    expect(screen.getByText('$3.00')).toBeOnTheScreen();
  });

  it('keeps the lines that are already picked', async () => {
    await loadFavourite([LINE]);
    expect(screen.getByText('3 lines · 1 draw')).toBeOnTheScreen();
  });

  it('is refused when the ticket would pass 20 lines', async () => {
    await loadFavourite(Array(19).fill(LINE));
    expect(screen.getByText(/more than 20 lines/)).toBeOnTheScreen();
  });
});

it('opens a new favourite with the picked lines', async () => {
  const { navigation, user } = await renderBuy({ lines: [LINE], withBonus: true });
  await user.press(screen.getByText('Save as favourite'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EditFavourite',
    params: { game: 'main', lines: [LINE], withBonus: true },
  });
});

it('asks before Back discards picked numbers', async () => {
  const { navigation, press } = await renderBuy();
  await press('Number 5');
  await press('Back');
  expect(screen.getByText('Discard these numbers?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Buy');
});

it('leaves when discarding is confirmed', async () => {
  const { navigation, press } = await renderBuy();
  await press('Number 5');
  await press('Back');
  await press('Discard');
  expect(navigation.getCurrentRoute().name).toBe('ChooseGame');
});

it('leaves without asking when nothing is picked', async () => {
  const { navigation, press } = await renderBuy();
  await press('Back');
  expect(navigation.getCurrentRoute().name).toBe('ChooseGame');
});

it('shows prizes with their odds in How to play', async () => {
  const { press } = await renderBuy();
  await press('How to play');
  expect(screen.getByText('$20,000')).toBeOnTheScreen();
  expect(screen.getByText('1 in 639,730')).toBeOnTheScreen();
});

it('opens Big Six for a link that names an unknown game', async () => {
  await renderBuy({ game: 'bingo' });
  expect(screen.getByRole('heading', { name: 'Big Six' })).toBeOnTheScreen();
});

it("does not carry one game's numbers into another that a link opens", async () => {
  const { navigation, press } = await renderBuy();
  await press('Number 40');
  await act(async () => navigation.navigate('Buy', { game: 'target' }));
  expect(screen.getByLabelText('Your picks: none yet')).toBeOnTheScreen();
});
