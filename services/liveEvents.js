import { io } from 'socket.io-client';
import { SECOND_MS } from '../utils/time';

/** Returns an adapter for the server's `refresh` event, `{ resources, broadcast }`. */
export function createLiveEvents(apiUrl) {
  return {
    /** @returns {() => void} Closes the connection. */
    connect({ token, onRefresh, onReconnect }) {
      const socket = io(apiUrl, {
        // Long polling needs sticky sessions, which the API's workers do not have.
        transports: ['websocket'],
        auth: token ? { token } : {},
        forceNew: true,
        reconnectionDelayMax: 30 * SECOND_MS,
      });
      socket.on('refresh', onRefresh);
      socket.io.on('reconnect', onReconnect);
      return () => socket.disconnect();
    },
  };
}
