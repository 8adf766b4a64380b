const { availableParallelism } = require('node:os');

/** Each worker loads React Native once per platform, so more workers than this gain little. */
const MAX_WORKER_COUNT = 4;

/** Prefixes of the packages that publish only ES modules. */
const ES_MODULE_PACKAGES = ['d3-', 'internmap', 'openchemlib', 'three/examples'];

/** Prefixes of the packages that publish untranspiled source. */
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
];

const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript' };

const commonOptions = {
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Global lookups are slow in Jest's sandbox, and numerical loops and React make many.
  sandboxInjectedGlobals: ['Array', 'Error', 'Float64Array', 'Math', 'Number', 'Object'],
};

/** A dependency loads only the modules that a test uses. The app's imports run eagerly, as in Metro. */
const LAZY_IMPORTS = { lazy: { patterns: ['.'] } };

/**
 * Returns an SWC transformer, which is much faster than Babel on a cold cache. The end-to-end tests
 * run the output of Metro's Babel preset.
 */
function createScreenTransformer(platform, parser, moduleOptions = {}) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `"${platform}"` } } },
  };
  return [
    '@swc/jest',
    {
      jsc: { parser, transform, target: 'es2022' },
      module: moduleOptions,
      inputSourceMap: false,
      sourceMaps: true,
    },
  ];
}

/** Returns a pattern for every file in node_modules outside `transformedPackages`. */
function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!${transformedPackages.join('|')})`;
}

function createScreenProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupJest.ts',
      '<rootDir>/test/support/setupScreens.ts',
    ],
    transform: {
      '/node_modules/.+\\.m?js$': createScreenTransformer(platform, FLOW_PARSER, LAZY_IMPORTS),
      '/node_modules/.+\\.tsx?$': createScreenTransformer(
        platform,
        TYPESCRIPT_PARSER,
        LAZY_IMPORTS
      ),
      '\\.tsx?$': createScreenTransformer(platform, TYPESCRIPT_PARSER),
    },
    transformIgnorePatterns: [
      createIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // Jest's default leaves one core idle.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A screen test transforms the modules that it is the first to load.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
      transform: {
        '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, inputSourceMap: false }],
      },
      transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
