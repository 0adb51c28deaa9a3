import devAccounts from '../../dev/accounts.json';
import {
  buyTicket,
  expect,
  failRequests,
  goOffline,
  guestApi,
  stallRequests,
  stubResponse,
  test,
} from '../support';
import { getButton } from '../support/play';
import { storeSession } from '../support/device';
import { fillCard, postTopUp, postWithdrawal } from '../support/wallet';

const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

test('wallet', async ({ page, captureScreen }) => {
  const { email, password } = devAccounts.players[0];
  await storeSession(page, (await guestApi.post('/auth/login', { email, password })).token);
  await page.goto('/wallet');
  await waitForText(page, 'Pending · account ending 94-00');
  await captureScreen('wallet');
  await goOffline(page);
  await waitForText(page, /You.re offline/);
  await captureScreen('wallet-offline');
});

test('wallet without content', async ({ page, signInNewPlayer, captureScreen }) => {
  await page.goto('/wallet');
  await waitForText(page, 'Sign in to use your wallet');
  await captureScreen('wallet-guest');
  await signInNewPlayer({ balanceCents: 0 });
  await page.goto('/wallet');
  await waitForText(page, 'No transactions yet');
  await captureScreen('wallet-empty');
});

test('wallet loading', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer();
  await stallRequests(page, '/wallet');
  await page.goto('/wallet');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen('wallet-loading');
  await failRequests(page, '/wallet');
  await page.reload();
  await waitForText(page, 'We couldn’t load your wallet');
  await captureScreen('wallet-error');
});

test('transactions', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer({ balanceCents: 5000 });
  await buyTicket(player, { lines: [{ numbers: [1, 2, 3, 4, 5, 6] }] });
  await postWithdrawal(player, 2000);
  await postTopUp(player, 3000, 'declined');
  await postTopUp(player, 3000, 'pending');
  await page.goto('/wallet');
  await waitForText(page, '$30.00 top-up pending');
  await captureScreen('wallet-pending-top-up');

  const rows = {
    'top-up-pending': /Top-up Pending/,
    'top-up-failed': /Top-up Failed/,
    withdrawal: /Withdrawal/,
    ticket: /Big Six ticket/,
  };
  for (const [state, name] of Object.entries(rows)) {
    await page.getByRole('button', { name }).click();
    await waitForText(page, 'Transaction number');
    await captureScreen(`transaction-${state}`);
    await page.goBack();
  }
});

test('top up', async ({ page, signInNewPlayer, captureScreen }) => {
  await signInNewPlayer({ balanceCents: 420 });
  await page.goto('/wallet/top-up');
  await page.getByLabel('Amount', { exact: true }).fill('600');
  await getButton(page, 'Continue to payment').click();
  await waitForText(page, 'The largest top-up is $500.');
  await captureScreen('top-up-invalid');
  await page.getByRole('radio', { name: '$20' }).click();
  await captureScreen('top-up');
  await getButton(page, 'Continue to payment').click();
  await waitForText(page, 'Pay by card');
  await captureScreen('payment-sheet');
  await getButton(page, 'Pay $20.00').click();
  await waitForText(page, 'Enter your card number.');
  await captureScreen('payment-sheet-invalid');
  await fillCard(page, 'declined');
  await getButton(page, 'Pay $20.00').click();
  await waitForText(page, 'Your card was declined');
  await captureScreen('payment-sheet-declined');
});

test('top up while one is pending', async ({ page, signInNewPlayer, captureScreen }) => {
  await postTopUp(await signInNewPlayer(), 2000, 'pending');
  await page.goto('/wallet/top-up?amountCents=2000');
  await getButton(page, 'Continue to payment').click();
  await waitForText(page, 'You already have a top-up pending');
  await captureScreen('top-up-repeat');
  await getButton(page, 'Wait for it').click();
  await goOffline(page);
  await waitForText(page, 'You can top up when you’re back online.');
  await captureScreen('top-up-offline');
});

test('top up blocked', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer({ verified: false });
  await page.goto('/wallet/top-up');
  await waitForText(page, 'Verify your identity first');
  await captureScreen('top-up-unverified');

  const profile = { ...(await player.api.get('/me')), verified: true };
  await stubResponse(page, '/me', { ...profile, status: 'selfExcluded' });
  await page.reload();
  await waitForText(page, 'You’re taking a break');
  await captureScreen('top-up-self-excluded');

  const wallet = await player.api.get('/wallet');
  await stubResponse(page, '/me', profile);
  await stubResponse(page, '/wallet', { ...wallet, paymentsAvailable: false });
  await page.reload();
  await waitForText(page, 'Payments aren’t available right now');
  await captureScreen('top-up-unavailable');
});

test('withdraw', async ({ page, signInNewPlayer, captureScreen }) => {
  await postWithdrawal(await signInNewPlayer({ balanceCents: 6250 }), 2000);
  await page.goto('/wallet/withdraw');
  await page.getByLabel('Amount').fill('50');
  await getButton(page, 'Review withdrawal').click();
  await waitForText(page, 'You can withdraw up to $42.50.');
  await captureScreen('withdraw-refused');
  await getButton(page, 'Withdraw all').click();
  await captureScreen('withdraw');
  await getButton(page, 'Review withdrawal').click();
  await waitForText(page, 'Withdraw $42.50?');
  await captureScreen('withdraw-confirm');
});

test('bank accounts', async ({ page, signInNewPlayer, captureScreen }) => {
  const player = await signInNewPlayer();
  await page.goto('/wallet/withdraw');
  await getButton(page, 'Remove account ending 94-00').click();
  await captureScreen('bank-account-remove');
  await getButton(page, 'Remove').click();
  await waitForText(page, 'Add a bank account');
  await captureScreen('withdraw-no-account');

  await page.getByRole('button', { name: /Add a bank account/ }).click();
  await waitForText(page, 'Fantail password');
  await captureScreen('bank-account-add');
  await page.getByLabel('Account number').fill('01-0242-0100195-00');
  await page.getByLabel('Fantail password').fill(player.password);
  await getButton(page, 'Add account').click();
  await waitForText(page, /isn’t a valid account number/);
  await captureScreen('bank-account-invalid');
  await page.getByLabel('Account number').fill(devAccounts.bankAccountNumber);
  await getButton(page, 'Add account').click();
  await waitForText(page, 'We’re verifying this account');
  await captureScreen('withdraw-account-pending');

  const [account] = (await player.api.get('/wallet/bank-accounts')).items;
  const items = [{ ...account, status: 'rejected' }];
  await stubResponse(page, '/wallet/bank-accounts', { items, nextCursor: null });
  await page.reload();
  await waitForText(page, 'We couldn’t verify this account');
  await captureScreen('withdraw-account-rejected');
});
