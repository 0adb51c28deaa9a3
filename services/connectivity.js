import NetInfo from '@react-native-community/netinfo';

/** Returns an adapter that reports whether the API at `apiUrl` is reachable. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves the connection. A server fault is an error state, not an offline one.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both fields are null until they are known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
