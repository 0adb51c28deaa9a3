import { buildLineResult, buildSettledDraw, buildTicket } from '../../test/fixtures/tickets';
import {
  buyTicket,
  expect,
  failRequests,
  goOffline,
  runDraw,
  stallRequests,
  stubResponse,
  test,
} from '../support';

const MAIN_OUTCOME = { result: [22, 3, 40, 14, 31, 9], extraBall: 18, bonusBall: 7 };
const FAMILY_LINES = [
  { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 },
  { numbers: [1, 8, 17, 22, 31, 38], bonus: 4 },
  { numbers: [3, 11, 14, 25, 33, 40], bonus: 2 },
  { numbers: [5, 12, 18, 26, 28, 36], bonus: 9 },
];
const TWENTY_LINES = Array.from({ length: 20 }, (_, index) => ({
  numbers: [0, 3, 6, 11, 15, 19].map((offset) => index + offset + 1),
}));

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

async function openStubbedTicket(page, ticket, path = '') {
  await stubResponse(page, `/tickets/${ticket.id}`, ticket);
  await page.goto(`/tickets/${ticket.id}${path}`);
}

test('list states', async ({ page, captureScreen, signInNewPlayer }) => {
  await page.goto('/tickets');
  await waitForText(page, 'Your tickets, checked for you');
  await captureScreen('tickets-guest');

  await signInNewPlayer();
  await page.reload();
  await waitForText(page, 'No tickets yet');
  await captureScreen('tickets-empty');

  await stallRequests(page, '/tickets');
  await page.getByRole('tab', { name: 'Active' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('tickets-loading');

  await failRequests(page, '/tickets');
  await page.getByRole('tab', { name: 'Finished' }).click();
  await waitForText(page, 'We couldn’t load tickets');
  await captureScreen('tickets-error');
});

test('a Big Six ticket from purchase to prize', async ({
  page,
  captureScreen,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer();
  const ticket = await buyTicket(player, { lines: FAMILY_LINES, withBonus: true });
  await page.goto(`/tickets/${ticket.id}`);
  await waitForText(page, 'You’re in the draw');
  await captureScreen('ticket-active');

  await runDraw('main', MAIN_OUTCOME);
  await waitForText(page, 'Your draw is in');
  await captureScreen('ticket-concealed');

  await pressButton(page, 'Watch virtual draw');
  await expect(page.getByRole('img', { name: /^Balls drawn: 22, 3, 40/ })).toBeVisible();
  await captureScreen('virtual-draw');
  await waitForText(page, 'You won');
  await captureScreen('virtual-draw-win');

  await pressButton(page, 'Done');
  await waitForText(page, 'This ticket won');
  await captureScreen('ticket-winner');
  await page.getByText('Ticket number').scrollIntoViewIfNeeded();
  await captureScreen('ticket-winner-end');
});

test('tickets of each game', async ({ page, captureScreen, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 10_000 });
  const numbersByGame = {
    keno: [[2, 13, 19, 35, 47, 52, 66, 71, 77, 80], [6, 21, 44, 58, 73], [9]],
    target: [
      [9, 9, 9, 9, 8, 8],
      [0, 4, 1, 9, 8, 8],
    ],
    order: [[12, 4, 29, 7]],
  };
  const tickets = {};
  for (const [game, allNumbers] of Object.entries(numbersByGame)) {
    tickets[game] = await buyTicket(player, {
      game,
      lines: allNumbers.map((numbers) => ({ numbers })),
    });
  }
  await buyTicket(player, { lines: FAMILY_LINES, withBonus: true });
  await runDraw('keno', { result: [2, 13, 19, 35, 47, 52, 6, 21, 44] });
  await runDraw('target', { result: [0, 0, 0, 0, 2, 0] });
  await runDraw('main', MAIN_OUTCOME);
  await buyTicket(player, { game: 'keno', lines: tickets.keno.lines, drawCount: 4 });

  for (const [game, ticket] of Object.entries(tickets)) {
    await page.goto(`/tickets/${ticket.id}`);
    await waitForText(page, 'Ticket number');
    await captureScreen(`ticket-${game}`);
  }

  await page.goto('/tickets');
  await waitForText(page, 'Ready to watch');
  await captureScreen('tickets');
  await page.getByRole('tab', { name: 'Finished' }).click();
  await waitForText(page, 'Not a winner');
  await goOffline(page);
  await waitForText(page, /offline/);
  await captureScreen('tickets-offline');
});

test('20 lines in 10 draws, with reduced motion', async ({
  page,
  captureScreen,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 14_000 });
  const ticket = await buyTicket(player, { lines: TWENTY_LINES, drawCount: 10 });
  await runDraw('main', { result: [1, 2, 3, 38, 39, 40], extraBall: 30 });
  await runDraw('main', MAIN_OUTCOME);
  await runDraw('main', { ...MAIN_OUTCOME, result: [1, 4, 7, 12, 39, 40] });
  await page.goto(`/tickets/${ticket.id}`);
  await waitForText(page, '3 draws are in');
  await captureScreen('ticket-multi-draw-concealed');

  await pressButton(page, 'Watch virtual draw');
  await expect(page.getByRole('img', { name: /^Balls drawn: 1, 2, 3/ })).toBeVisible();
  await captureScreen('virtual-draw-20-lines');

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await pressButton(page, 'First ball');
  await captureScreen('virtual-draw-reduced-motion');
  await pressButton(page, 'Skip to my result');
  await waitForText(page, 'No prize in this draw');
  await captureScreen('virtual-draw-no-prize');

  await page.goto(`/tickets/${ticket.id}`);
  await pressButton(page, 'Skip to my results');
  await waitForText(page, 'Won so far');
  await captureScreen('ticket-multi-draw');
});

test('a $50 million prize', async ({ page, captureScreen, signInNewPlayer }) => {
  const prizeCents = 5_100_000_000;
  const matchedIndexes = [0, 1, 2, 3, 4, 5];
  const draw = buildSettledDraw({
    lines: [buildLineResult({ matchedIndexes, bonusMatched: true, division: 1, prizeCents })],
    prizeCents,
    prizeStatus: 'claim_in_person',
    claimInPerson: true,
  });
  const lines = [{ numbers: [3, 9, 14, 22, 31, 40], bonus: 7 }];
  const ticket = buildTicket({ lines, withBonus: true, costCents: 150, draws: [draw] });
  await signInNewPlayer();
  await stubResponse(page, '/tickets', { items: [ticket], nextCursor: null });
  await openStubbedTicket(page, ticket);

  await pressButton(page, 'Skip to my result');
  await waitForText(page, 'This ticket won');
  await captureScreen('ticket-jackpot');
  await pressButton(page, 'How to claim');
  await waitForText(page, 'Your reference');
  await captureScreen('ticket-how-to-claim');
  await page.goto('/tickets');
  await waitForText(page, 'Claim in person');
  await captureScreen('tickets-jackpot');
});

test('draws and tickets that are not ready', async ({ page, captureScreen, signInNewPlayer }) => {
  const lines = [buildLineResult({ matchedIndexes: [0, 2, 5], division: 7, prizeCents: null })];
  const draw = buildSettledDraw({ status: 'drawn', lines, prizeCents: null, prizeStatus: null });
  await signInNewPlayer();
  await openStubbedTicket(page, buildTicket({ draws: [draw] }), `/draws/${draw.id}`);
  await pressButton(page, 'Skip to my result');
  await waitForText(page, 'Prizes are being calculated');
  await captureScreen('virtual-draw-settling');

  await openStubbedTicket(page, buildTicket({ id: '2' }), `/draws/${draw.id}`);
  await waitForText(page, 'No result to watch yet');
  await captureScreen('virtual-draw-not-drawn');

  await page.goto('/tickets/999999');
  await waitForText(page, 'We couldn’t find that ticket');
  await captureScreen('ticket-not-found');

  await stallRequests(page, '/tickets/3');
  await page.goto('/tickets/3');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen('ticket-loading');
});
