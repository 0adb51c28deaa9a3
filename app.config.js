// Adds the settings that differ between operators to app.json. See docs/phone.md.

function validateReleaseSettings(environment) {
  if (!/^https:\/\/\S*[^/\s]$/.test(environment.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error('A release needs EXPO_PUBLIC_API_URL: an https URL with no trailing slash.');
  }
  // Android's map view crashes without a key.
  if (!environment.GOOGLE_MAPS_API_KEY) throw new Error('A release needs GOOGLE_MAPS_API_KEY.');
}

module.exports = ({ config }) => {
  const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  if (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD) {
    validateReleaseSettings(process.env);
  }

  return {
    ...config,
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
