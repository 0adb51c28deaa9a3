export const TEST_PUSH_TOKEN = { token: 'push-token-1', platform: 'ios' };

/**
 * Returns a PushService whose permission starts as `permission` and becomes
 * `permissionAfterRequest`. `emitTap` and `emitTokenChange` call its subscribers.
 */
export function createFakePush({
  permission = 'granted',
  permissionAfterRequest = 'granted',
  ...overrides
} = {}) {
  let currentPermission = permission;
  const localIds = new Set();
  const listeners = {};

  const createSubscriber = (eventName) => (listener) => {
    listeners[eventName] = listener;
    return () => delete listeners[eventName];
  };

  return {
    getPermission: jest.fn(async () => currentPermission),
    requestPermission: jest.fn(async () => {
      if (currentPermission !== 'blocked') currentPermission = permissionAfterRequest;
      return currentPermission;
    }),
    openSettings: jest.fn(async () => {}),
    getToken: jest.fn(async () => TEST_PUSH_TOKEN),
    register: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    schedule: jest.fn(async (preferences) => preferences),
    scheduleLocal: jest.fn(async ({ id }) => void localIds.add(id)),
    cancelLocal: jest.fn(async (id) => void localIds.delete(id)),
    listLocalIds: jest.fn(async () => [...localIds]),
    subscribeToTaps: createSubscriber('tap'),
    subscribeToTokenChanges: createSubscriber('tokenChange'),
    emitTap: (data) => listeners.tap(data),
    emitTokenChange: (token) => listeners.tokenChange?.(token),
    ...overrides,
  };
}
