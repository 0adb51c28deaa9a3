export const subscriptionsMessages = {};
