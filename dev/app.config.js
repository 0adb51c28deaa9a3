const { expo } = require('../app.json');

// Expo Go and the browser preview use none of the native build settings in app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'en-NZ' },
};
