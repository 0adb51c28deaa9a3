import {
  createPlayer,
  expect,
  failRequests,
  goOffline,
  guestApi,
  runDraw,
  stallRequests,
  storeSession,
  stubResponse,
  test,
  waitForPersistedCache,
} from '../support';
import { getButton, pickDigits, pickNumbers, quickPickLines } from '../support/play';
import { dropPurchaseResponses, reviewQuickPick } from '../support/purchase';

async function stubGames(page, changeGame) {
  const body = await guestApi.get('/games');
  await stubResponse(page, '/games', { ...body, items: body.items.map(changeGame) });
}

test('Home', async ({ page, captureScreen, signInNewPlayer }) => {
  await page.goto('/');
  await expect(getButton(page, 'Play now')).toBeVisible();
  await captureScreen('home-guest');

  await signInNewPlayer({ balanceCents: 4250 });
  await page.reload();
  await expect(getButton(page, 'Wallet, $42.50')).toBeVisible();
  await captureScreen('home');

  await waitForPersistedCache(page, 'availableCents');
  await goOffline(page);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await captureScreen('home-offline');
});

test('Home without games', async ({ page, captureScreen }) => {
  await stallRequests(page, '/games');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('home-loading');

  await failRequests(page, '/games');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('home-error');
});

test('Home with unannounced jackpots and paused sales', async ({
  page,
  captureScreen,
  signInNewPlayer,
}) => {
  await signInNewPlayer({ balanceCents: 0, verified: false });
  await stubGames(page, (game) => ({
    ...game,
    salesSuspended: game.code === 'keno',
    nextDraw: { ...game.nextDraw, jackpotCents: null },
  }));
  await page.goto('/');
  await expect(page.getByText('Sales paused')).toBeVisible();
  await captureScreen('home-unannounced');
});

test('Buy Big Six', async ({ page, captureScreen, signInNewPlayer }) => {
  await signInNewPlayer({ balanceCents: 4250 });
  await page.goto('/buy');
  await expect(page.getByText('$0.70 a line')).toBeVisible();
  await captureScreen('choose-game');

  await page.getByRole('button', { name: /^Big Six/ }).click();
  await getButton(page, 'Quick pick several lines').click();
  await captureScreen('buy-several-lines');
  await getButton(page, 'Fewer lines').click();
  await getButton(page, 'Add 3 lines').click();
  await getButton(page, 'Add line').click();
  await pickNumbers(page, [3, 11, 14, 25]);
  await getButton(page, 'Quick pick').scrollIntoViewIfNeeded();
  await captureScreen('buy-main');

  await page.getByRole('switch', { name: 'Bonus Ball' }).click();
  await getButton(page, 'Review ticket').click();
  await getButton(page, 'More draws').click();
  await captureScreen('buy-unfinished');

  await getButton(page, 'How to play').click();
  await captureScreen('how-to-play-main');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await captureScreen('buy-discard');
  await getButton(page, 'Keep them').click();

  await getButton(page, 'Quick pick the rest').click();
  await expect(page.getByText('4 lines · 2 draws')).toBeVisible();
  await getButton(page, 'Review ticket').click();
  await expect(page.getByText('Balance afterwards')).toBeVisible();
  await captureScreen('confirm');
});

test('the largest jackpot and ticket', async ({ page, captureScreen, signInNewPlayer }) => {
  await signInNewPlayer({ balanceCents: 1_234_550 });
  await stubGames(page, (game) =>
    game.code === 'bonus'
      ? { ...game, nextDraw: { ...game.nextDraw, jackpotCents: 5_000_000_000 } }
      : game,
  );
  await page.goto('/');
  await expect(page.getByText('$50 million')).toBeVisible();
  await captureScreen('home-largest');

  await getButton(page, 'Play now').click();
  await quickPickLines(page, 20);
  for (let count = 1; count < 10; count += 1) await getButton(page, 'More draws').click();
  await expect(page.getByText('20 lines · 10 draws')).toBeVisible();
  await getButton(page, 'Pick again').scrollIntoViewIfNeeded();
  await captureScreen('buy-largest');

  await getButton(page, 'Review ticket').click();
  await page.getByText('Balance afterwards').scrollIntoViewIfNeeded();
  await captureScreen('confirm-largest');
});

const OTHER_GAMES = [
  { game: 'order', pickLine: (page) => pickNumbers(page, [12, 4]) },
  { game: 'keno', pickLine: (page) => pickNumbers(page, [6, 21, 24, 9, 13]) },
  { game: 'target', pickLine: (page) => pickDigits(page, [0, 4, 8, 8]) },
];

for (const { game, pickLine } of OTHER_GAMES) {
  test(`Buy ${game}`, async ({ page, captureScreen }) => {
    await page.goto(`/buy/${game}`);
    await pickLine(page);
    await captureScreen(`buy-${game}`);

    await getButton(page, 'How to play').click();
    await captureScreen(`how-to-play-${game}`);
  });
}

test('Buy without a connection', async ({ page, captureScreen }) => {
  await stallRequests(page, '/games');
  await page.goto('/buy/main');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('buy-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, 'Quick pick')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Quick pick').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('buy-offline');
});

test('Confirm for a guest, then short of funds', async ({ page, captureScreen }) => {
  async function reviewKenoLines() {
    await page.goto('/buy/keno');
    await quickPickLines(page, 4);
    await getButton(page, 'Review ticket').click();
  }
  await reviewKenoLines();
  await expect(getButton(page, 'Sign in to buy')).toBeVisible();
  await captureScreen('confirm-guest');

  await storeSession(page, (await createPlayer({ balanceCents: 100 })).token);
  await reviewKenoLines();
  await expect(page.getByText('Still needed')).toBeVisible();
  await captureScreen('confirm-short');
  await getButton(page, 'Buy for $4.00').click();
  await expect(page.getByText('Not enough funds')).toBeVisible();
  await captureScreen('confirm-insufficient-funds');
});

test('Confirm after the close', async ({ page, captureScreen, signInNewPlayer }) => {
  await signInNewPlayer();
  await reviewQuickPick(page);
  await runDraw('main');
  await getButton(page, 'Buy for $0.70').click();
  await expect(getButton(page, 'Buy for the next draw')).toBeVisible();
  await captureScreen('confirm-sales-closed');

  await getButton(page, 'Not now').click();
  await expect(page.getByText('Your draw has closed')).toBeVisible();
  await captureScreen('confirm-next-draw');
});

test('Confirm with a lost reply', async ({ page, captureScreen, signInNewPlayer }) => {
  await signInNewPlayer();
  await reviewQuickPick(page);
  await dropPurchaseResponses(page);
  await getButton(page, 'Buy for $0.70').click();
  await expect(page.getByText('Ticket bought. Good luck!')).toBeVisible();
  await captureScreen('confirm-bought');
});
