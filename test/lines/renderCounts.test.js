import { act, screen } from '@testing-library/react-native';

import Ball from '../../components/games/Ball';
import { buildGamesPage } from '../fixtures/games';
import { renderScreen } from '../support/render';

jest.mock('../../components/games/Ball', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/games/Ball').default),
}));

afterEach(() => jest.useRealTimers());

it('re-renders only the tapped cell and its slot on the 80-number grid', async () => {
  const { user } = await renderScreen('Buy', {
    params: { game: 'keno' },
    api: { 'GET /games': buildGamesPage() },
  });
  const cell = await screen.findByLabelText('Number 42');
  Ball.mockClear();

  await user.press(cell);

  expect(Ball.mock.calls.map(([props]) => props.number)).toEqual([42, 42]);
});

it('advances the countdown without re-rendering the cards around it', async () => {
  const games = buildGamesPage();
  jest.useFakeTimers({ now: Date.parse(games.items[0].nextDraw.closesAt) - 600_000 });
  await renderScreen('Home', { isSignedIn: false, api: { 'GET /games': games } });
  await screen.findByText(/^(10m 00s|9m 59s)$/);
  Ball.mockClear();

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('timer')).toHaveTextContent(/^(9m 00s|8m 59s)$/);
  expect(Ball).not.toHaveBeenCalled();
});
