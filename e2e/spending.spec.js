import {
  buyTicket,
  dropPurchaseResponses,
  expect,
  failKeyResolution,
  reviewQuickPick,
  setLocation,
  SYDNEY,
  test,
} from './support';

async function getAccountState(player) {
  const { balanceCents } = await player.api.get('/wallet');
  const { items } = await player.api.get('/tickets');
  return { balanceCents, ticketCount: items.length };
}

test('acceptance check 3: denied location opens the gate and debits nothing', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await setLocation(page, { permission: 'denied' });
  const buyButton = await reviewQuickPick(page);

  await buyButton.click();

  await expect(page.getByText('Location is needed to play')).toBeVisible();
  expect(await getAccountState(player)).toEqual({ balanceCents: 2000, ticketCount: 0 });
});

test('a purchase from Sydney opens the gate and debits nothing', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  await setLocation(page, SYDNEY);
  const buyButton = await reviewQuickPick(page);

  await buyButton.click();

  await expect(page.getByText('You’re outside New Zealand')).toBeVisible();
  expect(await getAccountState(player)).toEqual({ balanceCents: 2000, ticketCount: 0 });
});

test('the ticket can be bought after location is allowed at the gate', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer();
  await setLocation(page, { permission: 'undetermined' });
  const buyButton = await reviewQuickPick(page);
  await buyButton.click();
  await page.getByRole('button', { name: 'Allow location' }).click();

  await buyButton.click();

  await expect(page).toHaveURL(/\/tickets\/\w+/);
});

test('a purchase whose response was lost is shown after a restart', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer();
  const buyButton = await reviewQuickPick(page);
  await dropPurchaseResponses(page);
  await failKeyResolution(page);
  await buyButton.click();
  await expect(page.getByText('We’re checking what happened')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/');

  await expect(page.getByText('Your ticket was bought')).toBeVisible();
  expect((await getAccountState(player)).ticketCount).toBe(1);
});

test('a revoked token opens Sign in and then returns to Confirm', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer();
  const buyButton = await reviewQuickPick(page);
  await player.api.post('/auth/logout');
  await buyButton.click();

  await page.getByRole('textbox', { name: 'Email' }).fill(player.email);
  await page.getByLabel('Password', { exact: true }).fill(player.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Your ticket purchase didn’t go through')).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(buyButton).toBeVisible();
});

test('the balance follows a purchase made on another device', async ({ page, signInNewPlayer }) => {
  const player = await signInNewPlayer({ balanceCents: 2000 });
  const socketConnection = page
    .waitForEvent('websocket', (socket) => socket.url().includes('/socket.io/'))
    // "40" is Socket.IO's acknowledgement of a connection.
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')),
    );
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Wallet, $20.00' })).toBeVisible();
  await socketConnection;

  await buyTicket(player, { lines: [{ numbers: [1, 2, 3, 4, 5, 6], bonus: 1 }], withBonus: true });

  await expect(page.getByRole('button', { name: 'Wallet, $18.50' })).toBeVisible();
});
