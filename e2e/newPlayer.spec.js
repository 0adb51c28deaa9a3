import { randomUUID } from 'node:crypto';
import devAccounts from '../dev/accounts.json';
import { createClient, expect, guestApi, runDraw, test } from './support';
import { getButton, pickNumbers } from './support/play';
import { payByCard } from './support/wallet';

const PASSWORD = 'kōwhai by the harbour';

async function registerPlayer(page, email) {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Mere Parata');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('021 123 4567');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: /Date of birth/ }).click();
  await page.getByRole('dialog').locator('input').fill('1990-05-17');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();
}

test('a new player registers, is verified, tops up, buys, wins and withdraws', async ({ page }) => {
  test.slow();
  const email = `mere-${randomUUID()}@example.com`;

  await registerPlayer(page, email);
  await expect(getButton(page, 'Wallet, $0.00')).toBeVisible();
  await guestApi.post('/dev/verify', { email });
  const { token } = await guestApi.post('/auth/login', { email, password: PASSWORD });
  const playerApi = createClient(token);

  await test.step('top up the shortfall and return to the same picks', async () => {
    await page.goto('/buy/order');
    await pickNumbers(page, [12, 4, 29, 7]);
    await getButton(page, 'Review ticket').click();
    await getButton(page, 'Buy for $1.00').click();
    await getButton(page, 'Top up').click();
    await payByCard(page);
    await expect(page.getByText('$5.00 added to your wallet')).toBeVisible();
    await expect(page.getByRole('img', { name: /Line A: 12, 4, 29, 7/ })).toBeVisible();
  });

  await test.step('buy and win $70', async () => {
    await getButton(page, 'Buy for $1.00').click();
    await expect(page.getByRole('heading', { name: /You.re in the draw/ })).toBeVisible();
    await runDraw('order', { result: [12, 4, 7, 29] });
    await expect(page.getByText('Paid into your wallet')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Wallet, $74.00').click();
  });

  await test.step('add a bank account', async () => {
    await getButton(page, 'Withdraw').click();
    await page.getByRole('button', { name: /Add a bank account/ }).click();
    await page.getByLabel('Account number').fill(devAccounts.bankAccountNumber);
    await page.getByLabel('Fantail password').fill(PASSWORD);
    await getButton(page, 'Add account').click();
    await expect(page.getByText('We’re verifying this account')).toBeVisible();
    await playerApi.post('/dev/bank-accounts/verify');
  });

  await test.step('withdraw the prize', async () => {
    await page.getByLabel('Amount').fill('70');
    await getButton(page, 'Review withdrawal').click();
    await getButton(page.getByRole('dialog'), 'Withdraw').click();
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await playerApi.post('/dev/withdrawals/process');
    await expect(page.getByText('Complete', { exact: true })).toBeVisible();
  });

  expect(await playerApi.get('/wallet')).toMatchObject({
    balanceCents: 400,
    pendingWithdrawCents: 0,
  });
});
