const SESSION_KEY = 'fantail.session';

export const browserTokenStorage = {
  read: async () => window.localStorage.getItem(SESSION_KEY),
  write: async (value) => window.localStorage.setItem(SESSION_KEY, value),
  remove: async () => window.localStorage.removeItem(SESSION_KEY),
};
