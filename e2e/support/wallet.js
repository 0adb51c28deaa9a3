import devAccounts from '../../dev/accounts.json';
import { buildLocation } from './server';

const getCardNumber = (outcome) =>
  devAccounts.cards.find((card) => card.outcome === outcome).number;

/** Fills the open payment sheet with the test card for `outcome`: approved, declined or pending. */
export async function fillCard(page, outcome = 'approved') {
  await page.getByLabel('Card number').fill(getCardNumber(outcome));
  await page.getByLabel('Expiry').fill('12/99');
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Name on card').fill('Aroha Ngata');
}

/** Pays the amount that the Top up screen shows. */
export async function payByCard(page, outcome) {
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await fillCard(page, outcome);
  await page.getByRole('button', { name: /^Pay \$/ }).click();
}

export function postTopUp(player, amountCents, outcome = 'approved') {
  const card = {
    number: getCardNumber(outcome),
    expiryMonth: 12,
    expiryYear: 2099,
    securityCode: '123',
    holderName: 'Aroha Ngata',
  };
  return player.api.post('/wallet/topup', { amountCents, card, location: buildLocation() });
}

export function postWithdrawal(player, amountCents) {
  return player.api.post('/wallet/withdraw', { amountCents, bankAccountId: player.bankAccountId });
}
