import { screen } from '@testing-library/react-native';
import { describeTransaction, groupTransactionsByDay } from '../../utils/transactions';
import { buildPage } from '../fixtures/page';
import { buildWallet } from '../fixtures/player';
import { buildTransaction, buildWithdrawal } from '../fixtures/wallet';
import { failConnection } from '../support/fakeApi';
import { renderScreen } from '../support/render';

function renderWallet({ wallet, transactions = [], api } = {}) {
  return renderScreen('Wallet', {
    api: {
      'GET /wallet': buildWallet(wallet),
      'GET /wallet/transactions': buildPage(transactions),
      ...api,
    },
  });
}

describe('Wallet', () => {
  it('shows the available amount less pending withdrawals', async () => {
    await renderWallet({ wallet: { balanceCents: 6250, pendingWithdrawCents: 2000 } });

    expect(await screen.findByText('$42.50')).toBeOnTheScreen();
    expect(screen.getByText('$62.50 balance, less $20.00 being withdrawn')).toBeOnTheScreen();
  });

  it('shows the weekly spend against the limit', async () => {
    await renderWallet({ wallet: { weeklySpendCents: 1800, weeklyLimitCents: 5000 } });

    expect(await screen.findByText('$18 of $50')).toBeOnTheScreen();
  });

  it('shows a pending top-up', async () => {
    await renderWallet({ wallet: { pendingTopUpCents: 3000 } });

    expect(await screen.findByText('$30.00 top-up pending')).toBeOnTheScreen();
  });

  it('shows an error, not a zero balance, when the wallet fails to load', async () => {
    await renderWallet({ api: { 'GET /wallet': failConnection } });

    expect(await screen.findByText('We couldn’t load your wallet')).toBeOnTheScreen();
    expect(screen.queryByText('$0.00')).toBeNull();
  });

  it('keeps the balance when only the transactions fail to load', async () => {
    await renderWallet({ api: { 'GET /wallet/transactions': failConnection } });

    expect(await screen.findByText('We couldn’t load your transactions')).toBeOnTheScreen();
    expect(screen.getByText('$20.00')).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    const getPage = ({ query }) =>
      query.cursor
        ? buildPage([buildWithdrawal()])
        : buildPage([buildTransaction({ id: '2' })], '2');

    await renderWallet({ api: { 'GET /wallet/transactions': getPage } });

    expect(await screen.findByText('Withdrawal')).toBeOnTheScreen();
  });

  it('opens a listed transaction while offline', async () => {
    const { user, setOnline } = await renderWallet({ transactions: [buildWithdrawal()] });
    const row = await screen.findByRole('button', { name: /Withdrawal/ });
    await setOnline(false);

    await user.press(row);

    expect(await screen.findByText(/This money is set aside/)).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderScreen('Wallet', { isSignedIn: false });

    expect(await screen.findByText('Sign in to use your wallet')).toBeOnTheScreen();
  });
});

describe('describeTransaction', () => {
  it.each([
    [buildTransaction(), 'Top-up', 'Card ending 1111'],
    [buildTransaction({ status: 'failed' }), 'Top-up', 'Failed · card ending 1111'],
    [buildWithdrawal(), 'Withdrawal', 'Pending · account ending 94-00'],
    [
      buildTransaction({
        type: 'purchase',
        details: { source: 'ticket', game: 'main', lineCount: 4 },
      }),
      'Big Six ticket',
      '4 lines · 2:14 pm',
    ],
    [
      buildTransaction({
        type: 'prize',
        details: { source: 'ticket', game: 'main', drawNumber: 2201 },
      }),
      'Prize',
      'Big Six · draw 2201',
    ],
    [
      buildTransaction({
        type: 'purchase',
        details: { source: 'instant', gameName: 'Pāua Shells' },
      }),
      'Pāua Shells',
      'Instant game · 2:14 pm',
    ],
  ])('describes transaction %#', (transaction, title, subtitle) => {
    expect(describeTransaction(transaction)).toMatchObject({ title, subtitle });
  });
});

describe('groupTransactionsByDay', () => {
  it('starts a day at midnight in New Zealand', () => {
    const times = ['2027-01-10T02:00:00Z', '2027-01-09T11:00:00Z', '2027-01-09T10:59:00Z'];

    const days = groupTransactionsByDay(times.map((at) => buildTransaction({ at })));

    expect(days.map(({ id, transactions }) => [id, transactions.length])).toEqual([
      ['2027-01-10', 2],
      ['2027-01-09', 1],
    ]);
  });
});
