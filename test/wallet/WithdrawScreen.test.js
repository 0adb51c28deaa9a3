import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../fixtures/page';
import { buildWallet } from '../fixtures/player';
import { buildBankAccount, buildWithdrawal } from '../fixtures/wallet';
import { refuseWith } from '../support/fakeApi';
import { renderScreen } from '../support/render';

async function renderWithdraw({ accounts = [buildBankAccount()], api } = {}) {
  const result = await renderScreen('Withdraw', {
    api: {
      'GET /wallet': buildWallet({ balanceCents: 6250, pendingWithdrawCents: 2000 }),
      'GET /wallet/bank-accounts': buildPage(accounts),
      'POST /wallet/withdraw': buildWithdrawal(),
      'GET /wallet/transactions/{id}': buildWithdrawal(),
      ...api,
    },
  });
  await screen.findByText('Pay to');
  return result;
}

async function reviewWithdrawal(user, amount) {
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  await user.press(screen.getByRole('button', { name: 'Review withdrawal' }));
}

async function confirmWithdrawal(user, amount) {
  await reviewWithdrawal(user, amount);
  await user.press(await screen.findByRole('button', { name: 'Withdraw' }));
}

describe('Withdraw', () => {
  it('requests the amount for the chosen account', async () => {
    const accounts = [buildBankAccount(), buildBankAccount({ id: '8', bankName: 'Kiwibank' })];
    const { user, api } = await renderWithdraw({ accounts });
    await user.press(screen.getByRole('radio', { name: /Kiwibank/ }));

    await confirmWithdrawal(user, '20');

    await screen.findByText(/This money is set aside/);
    expect(api.getRequests('POST /wallet/withdraw').map(({ body }) => body)).toEqual([
      { amountCents: 2000, bankAccountId: '8' },
    ]);
  });

  it('fills in everything that is available', async () => {
    const { user } = await renderWithdraw();

    await user.press(screen.getByRole('button', { name: 'Withdraw all' }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42.50');
  });

  it('refuses more than the balance less pending withdrawals', async () => {
    const { user } = await renderWithdraw();

    await reviewWithdrawal(user, '50');

    expect(await screen.findByText('You can withdraw up to $42.50.')).toBeOnTheScreen();
  });

  it('shows the server’s figure when the balance has dropped', async () => {
    const refusal = refuseWith(402, 'insufficient_funds', { availableCents: 1200 });
    const { user } = await renderWithdraw({ api: { 'POST /wallet/withdraw': refusal } });

    await confirmWithdrawal(user, '20');

    expect(await screen.findByText('You can withdraw up to $12.00.')).toBeOnTheScreen();
  });

  it('explains a balance that is under the smallest withdrawal', async () => {
    await renderWithdraw({ api: { 'GET /wallet': buildWallet({ balanceCents: 420 }) } });

    expect(screen.getByText(/we’ll pay your \$4\.20/)).toBeOnTheScreen();
  });

  it('cannot pay an account that is not verified', async () => {
    await renderWithdraw({ accounts: [buildBankAccount({ status: 'pending' })] });

    expect(screen.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  });

  it('says why an account cannot be removed', async () => {
    const { user } = await renderWithdraw({
      api: { 'DELETE /wallet/bank-accounts/{id}': refuseWith(409, 'bank_account_in_use') },
    });
    await user.press(screen.getByRole('button', { name: 'Remove account ending 94-00' }));

    await user.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(await screen.findByText(/A withdrawal to this account is pending/)).toBeOnTheScreen();
  });
});

describe('Add bank account', () => {
  async function submitAccount(handler) {
    const { user, api } = await renderWithdraw({ accounts: [] });
    api.setHandler('POST /wallet/bank-accounts', handler);
    api.setHandler(
      'GET /wallet/bank-accounts',
      buildPage([buildBankAccount({ status: 'pending' })]),
    );
    await user.press(screen.getByRole('button', { name: /Add a bank account/ }));
    fireEvent.changeText(await screen.findByLabelText('Name on the account'), 'Aroha Ngata');
    fireEvent.changeText(screen.getByLabelText('Account number'), '010242010019400');
    fireEvent.changeText(screen.getByLabelText('Fantail password'), 'a password');
    await user.press(screen.getByRole('button', { name: 'Add account' }));
  }

  it('returns to Withdraw with the account listed', async () => {
    await submitAccount(buildBankAccount({ status: 'pending' }));

    expect(await screen.findByText('We’re verifying this account')).toBeOnTheScreen();
  });

  it('shows a wrong check digit beside the number', async () => {
    await submitAccount(refuseWith(422, 'validation_failed', { fields: { accountNumber: [''] } }));

    await screen.findByText(/isn’t a valid account number/);
    expect(screen.getByLabelText('Account number')).toHaveProp('aria-invalid', true);
  });

  it('shows a wrong password beside the password', async () => {
    await submitAccount(refuseWith(403, 'wrong_password'));

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Fantail password')).toHaveProp('aria-invalid', true);
  });
});
