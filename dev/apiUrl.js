/** Returns the URL of the dev API, which runs on the host that serves the bundle. */
export function buildApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
