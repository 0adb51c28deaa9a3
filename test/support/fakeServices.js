import { createApiClient } from '../../services/api/client';
import { deviceDatePicker } from '../../services/datePicker';
import { API_URL } from './fakeApi';
import { createFakePush } from './fakePush';
import { createFakeCamera } from './fakeCamera';

export const TEST_SESSION = { token: 'token-1', playerId: 'player-1' };

export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeTokenStorage(session) {
  let storedValue = session ? JSON.stringify(session) : null;
  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    remove: async () => {
      storedValue = null;
    },
  };
}

function createFakeConnectivity(isOnline) {
  let notifyListener;
  return {
    subscribe(listener) {
      notifyListener = listener;
      listener(isOnline);
      return () => {};
    },
    setOnline: (value) => notifyListener(value),
  };
}

/** `connection` holds the token and the callbacks of the open connection, or null. */
function createFakeLiveEvents() {
  const liveEvents = {
    connection: null,
    connect(connection) {
      liveEvents.connection = connection;
      return () => {
        liveEvents.connection = null;
      };
    },
  };
  return liveEvents;
}

/** Returns a location adapter with permission and a fix in Wellington. */
export function createFakeLocation(overrides) {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    hasServicesEnabled: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    getFix: jest.fn(async () => ({
      lat: -41.2865,
      lng: 174.7762,
      timestamp: Date.now(),
      mocked: false,
    })),
    ...overrides,
  };
}

export const TEST_PHOTO = { uri: 'file:///cache/licence.jpg', file: new Blob(['photo']) };

export function createFakePhotoPicker(overrides) {
  return {
    requestCameraPermission: async () => true,
    takePhoto: async () => TEST_PHOTO,
    choosePhoto: async () => TEST_PHOTO,
    deletePhoto: jest.fn(),
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

export function createFakeServices({ fakeApi, isSignedIn, isOnline }) {
  return {
    api: createApiClient({ baseUrl: API_URL, fetch: fakeApi.fetch }),
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(isOnline),
    datePicker: deviceDatePicker,
    liveEvents: createFakeLiveEvents(),
    display: { brighten: jest.fn(async () => {}), restore: jest.fn(async () => {}) },
    imageSharing: { shareView: jest.fn(async () => {}) },
    location: createFakeLocation(),
    map: { StoreMap: null, openDirections: jest.fn(async () => {}) },
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(isSignedIn ? TEST_SESSION : null),
  };
}
