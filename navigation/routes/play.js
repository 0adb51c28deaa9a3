export const playRoutes = [];
