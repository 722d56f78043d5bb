const baseConfig = require('../../jest.config');

/** The whole suite, with the integration files run through the shards beside this file. */
module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testSequencer: require.resolve('./sequencer'),
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/integration/'],
};
