export const walletMessages = {
  payments_unavailable: 'Payments aren’t available right now. Please try again later.',
  bank_account_unverified: 'We haven’t verified that bank account, so we can’t pay it yet.',
  bank_account_exists: 'You’ve already added this account.',
  bank_account_limit: ({ maxCount }) =>
    `You can keep up to ${maxCount} bank accounts. Remove one to add another.`,
  bank_account_in_use: 'A withdrawal to this account is pending. You can remove it after that.',
};
