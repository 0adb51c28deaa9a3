export const instantRoutes = [];
