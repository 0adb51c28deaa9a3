export const walletRoutes = [
  {
    name: 'Wallet',
    path: 'wallet',
    getComponent: () => require('../../screens/wallet/WalletScreen').default,
  },
  {
    name: 'TransactionDetail',
    path: 'wallet/transactions/:transactionId',
    getComponent: () => require('../../screens/wallet/TransactionDetailScreen').default,
  },
  {
    name: 'TopUp',
    path: 'wallet/top-up',
    parse: { amountCents: Number },
    getComponent: () => require('../../screens/wallet/TopUpScreen').default,
  },
  {
    name: 'Withdraw',
    path: 'wallet/withdraw',
    getComponent: () => require('../../screens/wallet/WithdrawScreen').default,
  },
  {
    name: 'AddBankAccount',
    path: 'wallet/bank-accounts/new',
    getComponent: () => require('../../screens/wallet/AddBankAccountScreen').default,
  },
];
