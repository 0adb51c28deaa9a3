export const resultsRoutes = [];
