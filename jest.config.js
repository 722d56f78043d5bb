/** Packages that ship ES modules or Flow, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'react-freeze',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/tests/support/environment.js',
  // The default mode warns when anything reads a finished file's globals.
  testEnvironmentOptions: { globalsCleanup: 'off' },
  resolver: '<rootDir>/tests/support/resolver.js',
  setupFiles: ['<rootDir>/tests/support/setup.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/shards/'],
  testTimeout: 60_000,
  // The default leaves one core unused, which halves the speed on two cores.
  maxWorkers: '100%',
  // A worker's heap reaches 2 GB, and Node needs more than the default 500 ms to free it.
  workerGracefulExitTimeout: 10_000,
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
