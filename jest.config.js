const [expoModulePattern, ...otherIgnorePatterns] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

// These packages ship ES modules only.
const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'supercluster', 'kdbush'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      expoModulePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file includes the transformation of its screens.
  testTimeout: 60_000,
};
