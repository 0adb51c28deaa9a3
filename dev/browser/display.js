/** A browser cannot change the display's brightness. */
export const browserDisplay = {
  brighten: async () => {},
  restore: async () => {},
};
