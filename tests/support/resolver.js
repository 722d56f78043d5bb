const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Resolves as Metro does, preferring a package's `react-native` entry point. */
module.exports = (request, options) =>
  resolveWorklets(request, { ...options, mainFields: ['react-native', 'main'] });
