// Dates in tests are those of a phone in Romania, whatever the machine's time zone is.
process.env.TZ = 'Europe/Bucharest';

/** Packages that ship ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'iconsax-react-nativejs',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also loads the app's modules.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Each test file leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1500MB',
};
