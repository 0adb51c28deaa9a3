import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { createConnectivity } from '../../services/connectivity';
import { deviceLocation, FIX_TIMEOUT_MS } from '../../services/location';
import { MINUTE_MS } from '../../utils/time';
import { API_URL } from '../support/fakeApi';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

describe('connectivity', () => {
  it('probes the API instead of a third party', () => {
    createConnectivity(API_URL);

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as online: %s', (netInfoState, expectedIsOnline) => {
    NetInfo.addEventListener.mockImplementation((notify) => notify(netInfoState));
    const listener = jest.fn();

    createConnectivity(API_URL).subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('location', () => {
  const coords = { latitude: -41.3, longitude: 174.8, accuracy: 3000 };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('returns an approximate fix with its mocked flag', async () => {
    const timestamp = Date.now();
    Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp, mocked: true });

    const fix = await deviceLocation.getFix();

    expect(fix).toEqual({ lat: -41.3, lng: 174.8, timestamp, mocked: true });
  });

  it('returns no fix when the request hangs', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const fix = deviceLocation.getFix();
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

    expect(await fix).toBeNull();
  });

  it('returns no fix when the position is old', async () => {
    const timestamp = Date.now() - 5 * MINUTE_MS;
    Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp });

    expect(await deviceLocation.getFix()).toBeNull();
  });

  it('reports a permission that cannot be requested again as blocked', async () => {
    const permission = { status: 'denied', canAskAgain: false };
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await deviceLocation.getPermission()).toBe('blocked');
  });
});
