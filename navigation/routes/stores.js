export const storesRoutes = [];
