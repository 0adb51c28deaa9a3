/** Returns a camera adapter with permission, whose photo picker is cancelled. */
export function createFakeCamera(overrides) {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    scanPhoto: jest.fn(async () => null),
    ...overrides,
  };
}
