import { act, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BALL_INTERVAL_MS } from '../../hooks/useBallSequence';
import { buildLosingDraw, buildSettledDraw, buildTicket } from '../fixtures/tickets';
import { renderStack } from '../support/render';
import { buildUnsettledDraw, TICKET_ROUTE } from './support';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const STACK = [
  { name: 'TicketDetail', params: { ticketId: '1' } },
  { name: 'VirtualDraw', params: { ticketId: '1', drawId: 'main-2201' } },
];

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

async function renderDraw(draws = [buildSettledDraw()]) {
  const context = await renderStack(STACK, { api: { [TICKET_ROUTE]: buildTicket({ draws }) } });
  await screen.findByLabelText('Balls drawn: none yet');
  const pressButton = (name) => context.user.press(screen.getByRole('button', { name }));
  return { ...context, pressButton };
}

async function advanceBalls(ballCount) {
  for (let index = 0; index < ballCount; index += 1) {
    await act(async () => jest.advanceTimersByTime(BALL_INTERVAL_MS));
  }
}

it('draws the official balls in order, then the Extra and the Bonus Ball', async () => {
  await renderDraw();

  await advanceBalls(8);

  expect(screen.getByLabelText('Balls drawn: 22, 3, 40, 14, 31, 9, 18, 7')).toBeVisible();
});

it('lights a match only when its ball is drawn', async () => {
  await renderDraw();

  await advanceBalls(3);

  expect(screen.getByLabelText(/^Line A.*Matched 3, 40$/)).toBeVisible();
});

it('ends on the prize', async () => {
  await renderDraw();

  await advanceBalls(9);

  expect(screen.getByRole('heading', { name: 'You won' })).toBeVisible();
});

it('ends without an amount before settlement', async () => {
  const { pressButton } = await renderDraw([buildUnsettledDraw()]);

  await pressButton('Skip to my result');

  expect(screen.getByRole('heading', { name: 'Prizes are being calculated' })).toBeVisible();
});

it('replays from the first ball', async () => {
  const { pressButton } = await renderDraw();
  await pressButton('Skip to my result');

  await pressButton('Replay');
  await advanceBalls(1);

  expect(screen.getByLabelText('Balls drawn: 22')).toBeVisible();
});

it('reveals the ticket after a skip', async () => {
  const { pressButton } = await renderDraw();

  await pressButton('Skip to my result');
  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'This ticket won' })).toBeVisible();
});

it('keeps the ticket concealed when the player leaves early', async () => {
  const { pressButton } = await renderDraw();
  await advanceBalls(2);

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Your draw is in' })).toBeVisible();
});

it('continues with the next unwatched draw of the ticket', async () => {
  const { pressButton } = await renderDraw([buildSettledDraw(), buildLosingDraw({ number: 2202 })]);
  await pressButton('Skip to my result');

  await pressButton('Watch next draw');

  expect(screen.getByRole('heading', { name: 'Draw 2202' })).toBeVisible();
  expect(screen.getByLabelText('Balls drawn: none yet')).toBeVisible();
});

it('waits for the player to draw each ball with reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  const { pressButton } = await renderDraw();

  await pressButton('First ball');
  await advanceBalls(3);

  expect(screen.getByLabelText('Balls drawn: 22')).toBeVisible();
});

it('has no replay of a draw without a result', async () => {
  await renderStack(STACK, { api: { [TICKET_ROUTE]: buildTicket() } });

  expect(await screen.findByText('No result to watch yet')).toBeVisible();
});
