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

/** Jest passes these to each module, because reading a global of its sandbox is slow. */
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/tests/support/environment.js',
  // The default mode warns when anything reads a finished file's globals.
  testEnvironmentOptions: { globalsCleanup: 'off' },
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  resolver: '<rootDir>/tests/support/resolver.js',
  setupFiles: ['<rootDir>/tests/support/setup.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/shards/'],
  // A recorded call retains its component, and with it the whole app of a finished test.
  clearMocks: true,
  testTimeout: 60_000,
  // The default leaves one core unused, which halves the speed on two cores.
  maxWorkers: '100%',
  // On a busy machine, a worker needs more than the default 500 ms to free its heap.
  workerGracefulExitTimeout: 10_000,
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
