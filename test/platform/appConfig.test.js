import buildConfig from '../../app.config';
import { expo as config } from '../../app.json';

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};

function buildReleaseConfig(overrides) {
  jest.replaceProperty(process, 'env', { ...RELEASE_SETTINGS, ...overrides });
  return buildConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.example.com', 'https://api.example.com/'])(
  'refuses a release whose API URL is %s',
  (apiUrl) => {
    expect(() => buildReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

it.each([undefined, '', 'support'])('refuses a release whose support email is "%s"', (email) => {
  expect(() => buildReleaseConfig({ EXPO_PUBLIC_SUPPORT_EMAIL: email })).toThrow(
    'EXPO_PUBLIC_SUPPORT_EMAIL',
  );
});

it('turns the map off in a release without a Maps key', () => {
  expect(buildReleaseConfig({ GOOGLE_MAPS_API_KEY: '' }).extra.hasGoogleMapsKey).toBe(false);
});

it('passes the Maps key to the map plugin', () => {
  expect(buildReleaseConfig().plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'maps-key', iosGoogleMapsApiKey: 'maps-key' },
  ]);
});
