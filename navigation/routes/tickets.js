export const ticketsRoutes = [];
