import { createPushApi } from '../../services/pushApi';

// A JSON object under this localStorage key overrides the fields of DEFAULT_STATE.
const STATE_KEY = 'fantail.dev.push';
// A CustomEvent of this type, with a notification's data as its `detail`, simulates a tap.
const TAP_EVENT_TYPE = 'fantail.dev.notificationTap';

const DEFAULT_STATE = {
  permission: 'undetermined',
  permissionAfterRequest: 'granted',
  token: null,
  preferences: null,
  localNotifications: [],
};

function readState() {
  return { ...DEFAULT_STATE, ...JSON.parse(window.localStorage.getItem(STATE_KEY)) };
}

function updateState(fields) {
  window.localStorage.setItem(STATE_KEY, JSON.stringify({ ...readState(), ...fields }));
}

function listOtherLocalNotifications(id) {
  return readState().localNotifications.filter((notification) => notification.id !== id);
}

/** Returns a PushService that records its calls. GET /dev/messages lists what the server sends. */
export function createRecordingPushService(api) {
  const pushApi = createPushApi(api);

  return {
    register: pushApi.register,
    getPermission: async () => readState().permission,
    openSettings: async () => updateState({ permission: 'granted' }),
    unregister: async () => updateState({ token: null }),
    cancelLocal: async (id) => updateState({ localNotifications: listOtherLocalNotifications(id) }),
    listLocalIds: async () => readState().localNotifications.map(({ id }) => id),
    subscribeToTokenChanges: () => () => {},

    schedule(preferences) {
      updateState({ preferences });
      return pushApi.schedule(preferences);
    },

    async requestPermission() {
      const { permission, permissionAfterRequest } = readState();
      if (permission === 'granted' || permission === 'blocked') return permission;
      updateState({ permission: permissionAfterRequest });
      return permissionAfterRequest;
    },

    async getToken() {
      const token = readState().token ?? `browser-${Math.random().toString(36).slice(2)}`;
      updateState({ token });
      return { token, platform: 'android' };
    },

    async scheduleLocal(notification) {
      const others = listOtherLocalNotifications(notification.id);
      updateState({ localNotifications: [...others, notification] });
    },

    subscribeToTaps(listener) {
      const handleEvent = (event) => listener(event.detail);
      window.addEventListener(TAP_EVENT_TYPE, handleEvent);
      return () => window.removeEventListener(TAP_EVENT_TYPE, handleEvent);
    },
  };
}
