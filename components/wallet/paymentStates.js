export const PAYMENTS_UNAVAILABLE_STATE = {
  icon: 'credit-card-off-outline',
  badge: '!',
  title: 'Payments aren’t available right now',
  message: 'Your balance is safe, and you can still play with it. Please try again later.',
};
