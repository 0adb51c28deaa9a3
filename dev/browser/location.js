// A JSON object under this localStorage key overrides the fields of DEFAULT_STATE.
const STATE_KEY = 'fantail.dev.location';

const DEFAULT_STATE = {
  permission: 'granted',
  permissionAfterRequest: 'granted',
  servicesEnabled: true,
  hasFix: true,
  // Wellington
  lat: -41.2865,
  lng: 174.7762,
  mocked: false,
};

function readState() {
  return { ...DEFAULT_STATE, ...JSON.parse(window.localStorage.getItem(STATE_KEY)) };
}

function updateState(fields) {
  window.localStorage.setItem(STATE_KEY, JSON.stringify({ ...readState(), ...fields }));
}

export const browserLocation = {
  getPermission: async () => readState().permission,
  hasServicesEnabled: async () => readState().servicesEnabled,
  openSettings: async () => updateState({ permission: 'granted', servicesEnabled: true }),

  async requestPermission() {
    const { permission, permissionAfterRequest } = readState();
    if (permission === 'granted' || permission === 'blocked') return permission;
    updateState({ permission: permissionAfterRequest });
    return permissionAfterRequest;
  },

  async getFix() {
    const { hasFix, lat, lng, mocked } = readState();
    return hasFix ? { lat, lng, mocked, timestamp: Date.now() } : null;
  },
};
