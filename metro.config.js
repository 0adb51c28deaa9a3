const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the Python environment and the test output.
const ignoredDirectories = ['server', 'screenshots', 'test-results', 'dist'];
const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...ignoredDirectories.map(
    (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}([/\\\\]|$)`),
  ),
];

module.exports = config;
