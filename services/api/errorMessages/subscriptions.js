export const subscriptionsMessages = {
  subscription_exists: 'You already have a subscription with these numbers and draws.',
  subscription_limit_reached: ({ maxCount }) =>
    `You can have up to ${maxCount} subscriptions. Cancel one to make room.`,
  subscription_cancelled: 'This subscription has been cancelled.',
};
