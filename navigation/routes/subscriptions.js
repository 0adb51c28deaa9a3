export const subscriptionsRoutes = [];
