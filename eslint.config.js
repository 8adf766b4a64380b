const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from the layers after it. */
const LAYERS = [
  'index.tsx',
  'App.tsx',
  'app',
  'src/features',
  'src/components',
  'src/context',
  'src/store',
  'src/storage',
  'src/engine',
  'src/simulation',
  'src/potential',
  'src/chemistry',
  'constants',
];
const UNSHIPPED_DIRECTORIES = ['dev', 'scripts', 'test'];

/** The other features that each feature may import. */
const FEATURE_DEPENDENCIES = {
  workspace: ['experiments', 'library', 'molecule', 'presentation', 'setup', 'timeline', 'viewer'],
  reactions: ['examples', 'presentation', 'viewer'],
  learn: ['examples', 'viewer'],
  examples: ['viewer'],
  experiments: ['library', 'molecule', 'viewer'],
  library: ['viewer'],
  molecule: ['viewer'],
  presentation: ['viewer'],
  saved: ['examples', 'setup', 'viewer'],
  timeline: ['viewer'],
  xyz: ['viewer'],
};

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...UNSHIPPED_DIRECTORIES, ...LAYERS.slice(0, index)],
  message: 'See LAYERS in eslint.config.js.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature, ...(FEATURE_DEPENDENCIES[feature] ?? [])],
  message: 'See FEATURE_DEPENDENCIES in eslint.config.js.',
}));

const STAND_IN_MESSAGE = 'Hand a stand-in to App from dev/ instead.';
const SHIPPED_CODE_RESTRICTIONS = [
  { selector: "Identifier[name='__DEV__']", message: STAND_IN_MESSAGE },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: STAND_IN_MESSAGE,
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Define colours in constants/.',
  },
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|toReversed|toSpliced)$/]',
    message: 'Hermes or an older WebView lacks this method. Copy the array and mutate the copy.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/generated', '**/dist', '**/.expo', 'android', 'ios', 'training']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules', 'generated'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
      // These are slow, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.tsx', 'App.tsx', 'app/**', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...SHIPPED_CODE_RESTRICTIONS],
    },
  },
  {
    files: ['src/{simulation,potential,chemistry}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo)', message: 'The numerics also run outside React.' }],
        },
      ],
    },
  },
  {
    // Nothing imports a test, and the rule would walk the app's whole import graph for each one.
    files: ['test/**/*.{test,spec}.{ts,tsx}'],
    rules: { 'import/no-cycle': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
