export const walletRoutes = [];
