// Adds the settings that differ between operators to app.json. See docs/phone.md.

function validateReleaseSettings(environment) {
  if (!/^https:\/\/\S*[^/\s]$/.test(environment.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error('A release needs EXPO_PUBLIC_API_URL: an https URL with no trailing slash.');
  }
  if (!/^[^\s@]+@[^\s@]+$/.test(environment.EXPO_PUBLIC_SUPPORT_EMAIL ?? '')) {
    throw new Error(
      'A release needs EXPO_PUBLIC_SUPPORT_EMAIL: the address that players write to.',
    );
  }
}

module.exports = ({ config }) => {
  const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  if (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD) {
    validateReleaseSettings(process.env);
  }

  return {
    ...config,
    // The map view crashes without a key, so such a build shows stores as a list only.
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(mapsApiKey) },
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...config.plugins,
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: mapsApiKey, iosGoogleMapsApiKey: mapsApiKey },
      ],
    ],
  };
};
