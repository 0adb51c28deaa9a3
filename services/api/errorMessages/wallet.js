export const walletMessages = {
  payments_unavailable: 'Payments aren’t available right now. Please try again later.',
};
