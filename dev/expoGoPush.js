/** Returns `push` with a fixed token, because every token call throws in Expo Go on Android. */
export function replacePushToken(push, platform) {
  return {
    ...push,
    getToken: async () => ({ token: `expo-go-${platform}`, platform }),
    unregister: async () => {},
    subscribeToTokenChanges: () => () => {},
  };
}
