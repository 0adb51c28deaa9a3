/** Returns the two PushService methods that call the server and need no native module. */
export function createPushApi(api) {
  return {
    /** @param {import('./push').PushToken} token */
    register: (token) => api.PUT('/push-device', { body: token }),

    /** @param {{ jackpotReminder: boolean, leadHours: number }} preferences */
    schedule: (preferences) => api.PUT('/notification-preferences', { body: preferences }),
  };
}
