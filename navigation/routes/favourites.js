export const favouritesRoutes = [];
