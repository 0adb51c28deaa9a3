import { expect, test } from './support';
import { fillCard, payByCard, postWithdrawal } from './support/wallet';

test('acceptance check 9: a withdrawal above the available balance is refused', async ({
  page,
  signInNewPlayer,
}) => {
  const player = await signInNewPlayer({ balanceCents: 5000 });
  await postWithdrawal(player, 4000);
  await page.goto('/wallet/withdraw');

  await page.getByLabel('Amount').fill('20');
  await page.getByRole('button', { name: 'Review withdrawal' }).click();

  await expect(page.getByText('You can withdraw up to $10.00.')).toBeVisible();
  await expect(postWithdrawal(player, 2000)).rejects.toThrow('insufficient_funds');
  expect(await player.api.get('/wallet')).toMatchObject({
    balanceCents: 5000,
    pendingWithdrawCents: 4000,
  });
});

test('a declined card can be replaced, and the wallet lists both attempts', async ({
  page,
  signInNewPlayer,
}) => {
  await signInNewPlayer({ balanceCents: 0 });
  await page.goto('/wallet');
  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill('$20.50');
  await payByCard(page, 'declined');
  await expect(page.getByText('Your card was declined')).toBeVisible();

  await fillCard(page, 'approved');
  await page.getByRole('button', { name: 'Pay $20.50' }).dblclick();

  await expect(page.getByRole('button', { name: /Top-up.*\+\$20\.50/ })).toHaveCount(1);
  await expect(page.getByRole('button', { name: /Top-up Failed/ })).toHaveCount(1);
});

test('a pending top-up prompts before a second one', async ({ page, signInNewPlayer }) => {
  await signInNewPlayer({ balanceCents: 0 });
  await page.goto('/wallet/top-up?amountCents=2000');
  await payByCard(page, 'pending');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await page.goto('/wallet/top-up?amountCents=2000');
  await expect(page.getByText('$20.00 top-up pending')).toBeVisible();
  await page.getByRole('button', { name: 'Continue to payment' }).click();

  await expect(page.getByText('You already have a top-up pending')).toBeVisible();
});
