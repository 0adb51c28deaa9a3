import {
  createPlayer,
  expect,
  getNextDraw,
  runDraw,
  setLocation,
  stallRequests,
  test,
} from './support';
import { API_URL } from './support/environment';
import { getButton, pickDigits, pickNumbers, quickPickLines } from './support/play';
import { dropPurchaseResponses, reviewQuickPick } from './support/purchase';
import { payByCard } from './support/wallet';

const BOUGHT_HEADING = { name: /You.re in the draw/ };

async function getAccountState(player) {
  const { balanceCents } = await player.api.get('/wallet');
  const { items } = await player.api.get('/tickets');
  return { balanceCents, ticketCount: items.length };
}

async function confirmPurchase(page, cost) {
  await getButton(page, `Buy for ${cost}`).click();
  await expect(page.getByRole('heading', BOUGHT_HEADING)).toBeVisible();
}

async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}

test('a player signs in, buys 4 lines with Bonus Ball and is paid after the draw', async ({
  page,
}) => {
  const player = await createPlayer();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, player);
  await getButton(page, 'Play now').click();
  for (const [index, firstNumber] of [1, 11, 21, 31].entries()) {
    if (index > 0) await getButton(page, 'Add line').click();
    await pickNumbers(
      page,
      [0, 1, 2, 3, 4, 5].map((offset) => firstNumber + offset),
    );
    await page.getByRole('checkbox', { name: 'Bonus Ball 7' }).click();
  }
  await getButton(page, 'Review ticket').click();
  await confirmPurchase(page, '$6.00');

  await runDraw('main', { result: [4, 2, 39, 1, 3, 19], extraBall: 29, bonusBall: 7 });
  await getButton(page, 'Skip to my result').click();

  await expect(page.getByRole('heading', { name: 'This ticket won' })).toBeVisible();
  await expect(page.getByText('$58.00').first()).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wallet, $72.00')).toBeVisible();
});

test('acceptance check 2: a purchase lowers the balance and is listed as active', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer({ balanceCents: 2000 });
  await page.goto('/');
  await getButton(page, 'Play now').click();
  await quickPickLines(page, 4);
  await getButton(page, 'Review ticket').click();

  await confirmPurchase(page, '$6.00');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wallet, $14.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(
    page.getByRole('button', { name: /Big Six \+ Bonus Ball.*Active.*4 lines/ }),
  ).toBeVisible();
});

test('acceptance check 4: insufficient funds shows the shortfall and offers Top up', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer({ balanceCents: 100 });
  await page.goto('/buy/main');
  await quickPickLines(page, 10);
  await getButton(page, 'Review ticket').click();

  await getButton(page, 'Buy for $7.00').click();

  const dialog = page.getByRole('dialog', { name: 'Not enough funds' });
  await expect(dialog.getByText('$6.00')).toBeVisible();
  await expect(getButton(dialog, 'Top up')).toBeVisible();
});

test('acceptance check 11: two quick taps on Confirm give one ticket and one debit', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await reviewQuickPick(page);

  // Both taps land before React can disable the button.
  await getButton(page, 'Buy for $0.70').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('heading', BOUGHT_HEADING)).toBeVisible();
  expect(await getAccountState(player)).toEqual({ balanceCents: 1930, ticketCount: 1 });
});

test('a quick-pick ticket takes four taps from Home', async ({ page, signInNewPlayer }) => {
  await signInNewPlayer();
  await page.goto('/');

  await getButton(page, 'Play now').click();
  await getButton(page, 'Quick pick').click();
  await expect(page.getByText('1 line · 1 draw')).toBeVisible();
  await getButton(page, 'Review ticket').click();
  await confirmPurchase(page, '$1.50');
});

const GAME_CASES = [
  {
    game: 'order',
    pickLine: (page) => pickNumbers(page, [12, 4, 29, 7]),
    cost: '$1.00',
    result: [12, 4, 7, 29],
    prize: '$70.00',
  },
  {
    game: 'keno',
    pickLine: (page) => pickNumbers(page, [2, 9, 17]),
    cost: '$1.00',
    result: Array.from({ length: 20 }, (_, index) => index + 1),
    prize: '$20.00',
  },
  {
    game: 'target',
    pickLine: (page) => pickDigits(page, [0, 0, 0, 0, 2, 0]),
    cost: '$2.00',
    result: [9, 9, 9, 9, 9, 0],
    prize: '$500.00',
  },
];

for (const { game, pickLine, cost, result, prize } of GAME_CASES) {
  test(`a ticket for ${game} is bought, drawn and settled`, async ({ page, signInNewPlayer }) => {
    await signInNewPlayer();
    await page.goto(`/buy/${game}`);
    await pickLine(page);
    await getButton(page, 'Review ticket').click();
    await confirmPurchase(page, cost);

    await runDraw(game, { result });

    await expect(page.getByText('Paid into your wallet')).toBeVisible();
    await expect(page.getByText(prize).first()).toBeVisible();
  });
}

test("a guest's numbers survive sign-in and the location gate", async ({ page }) => {
  const player = await createPlayer();
  await setLocation(page, { permission: 'denied' });
  await page.goto('/buy/order');
  await pickNumbers(page, [12, 4, 29, 7]);
  await getButton(page, 'Review ticket').click();

  await getButton(page, 'Sign in to buy').click();
  await submitSignIn(page, player);
  await getButton(page, 'Buy for $1.00').click();
  await getButton(page, 'Allow location').click();
  await confirmPurchase(page, '$1.00');

  const { items } = await player.api.get('/tickets');
  expect(items[0].lines).toEqual([{ numbers: [12, 4, 29, 7] }]);
});

test('the ticket survives a top-up of the shortfall and is bought only on confirmation', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 100 });
  await page.goto('/buy/main');
  await quickPickLines(page, 10);
  await getButton(page, 'Review ticket').click();
  await getButton(page, 'Buy for $7.00').click();

  await getButton(page, 'Top up').click();
  await payByCard(page, 'approved');
  await expect(page.getByText('Balance afterwards')).toBeVisible();
  expect(await getAccountState(player)).toEqual({ balanceCents: 700, ticketCount: 0 });
  await confirmPurchase(page, '$7.00');

  expect(await getAccountState(player)).toEqual({ balanceCents: 0, ticketCount: 1 });
});

test('a purchase that races the close moves to the next draw only on confirmation', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await reviewQuickPick(page);
  await page.route(
    `${API_URL}/tickets`,
    async (route) => {
      await runDraw('main');
      await route.continue();
    },
    { times: 1 },
  );

  await getButton(page, 'Buy for $0.70').click();
  await expect(page.getByText('Sales for that draw have closed')).toBeVisible();
  expect(await getAccountState(player)).toEqual({ balanceCents: 2000, ticketCount: 0 });
  await getButton(page, 'Buy for the next draw').click();

  await expect(page.getByRole('heading', BOUGHT_HEADING)).toBeVisible();
  const { items } = await player.api.get('/tickets');
  expect(items.map((ticket) => ticket.drawIds)).toEqual([[(await getNextDraw('main')).id]]);
});

test.describe('a lost reply', () => {
  test('still shows the ticket after a dropped connection', async ({ page, signInNewPlayer }) => {
    const player = await signInNewPlayer({ balanceCents: 2000 });
    await reviewQuickPick(page);
    await dropPurchaseResponses(page);

    await confirmPurchase(page, '$0.70');

    expect(await getAccountState(player)).toEqual({ balanceCents: 1930, ticketCount: 1 });
  });

  test('cannot spend late once the app has reported a timeout', async ({
    page,
    signInNewPlayer,
  }) => {
    const player = await signInNewPlayer({ balanceCents: 2000 });
    await page.clock.install();
    await reviewQuickPick(page);
    await stallRequests(page, '/tickets');
    const requestPromise = page.waitForRequest(`${API_URL}/tickets`);
    await getButton(page, 'Buy for $0.70').click();
    const stalledRequest = await requestPromise;

    await page.clock.fastForward(15_000);
    await expect(page.getByRole('dialog', { name: /didn.t go through/ })).toBeVisible();
    await page.request.fetch(stalledRequest);

    expect(await getAccountState(player)).toEqual({ balanceCents: 2000, ticketCount: 0 });
  });

  test('is recovered after a 401 and a new sign-in', async ({ page, signInNewPlayer }) => {
    const player = await signInNewPlayer({ balanceCents: 2000 });
    await reviewQuickPick(page);
    await page.route(`${API_URL}/tickets`, async (route) => {
      await route.fetch();
      await player.api.post('/auth/logout');
      await route.abort('connectionreset');
    });
    await getButton(page, 'Buy for $0.70').click();

    await submitSignIn(page, player);
    await getButton(page, 'View ticket').click();

    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Wallet, $19.30')).toBeVisible();
  });
});
