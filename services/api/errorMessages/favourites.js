export const favouritesMessages = {};
