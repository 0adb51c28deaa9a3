const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports from itself and from the layers listed after it.
const LAYERS = [
  ['dev', 'e2e', 'test', 'scripts'],
  ['index.js', 'App.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services', 'state'],
  ['utils', 'constants', 'styles'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go one way: see LAYERS in eslint.config.js.',
}));

module.exports = defineConfig([
  globalIgnores(['server/.venv/', 'dist/', '**/.expo/', 'services/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{screens,components,navigation,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use the Dialog component.' },
            {
              name: '@expo/vector-icons',
              message: 'The package root bundles every icon font. Use the Icon component.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6}([0-9a-f]{2})?|rgba?\\(.*)$/i]',
          message: 'Colours are defined in styles/.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
    // Playwright fixtures call a function named `use`, which is not React's.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
