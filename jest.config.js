const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Prefixes of the packages that publish untranspiled source or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'three/examples',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first screen test of a file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/animationFrame.ts'],
      moduleNameMapper,
      transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // Global lookups are slow in Jest's sandbox, and numerical loops make many.
      sandboxInjectedGlobals: ['Math'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
