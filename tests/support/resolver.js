const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Resolves as Metro does, preferring a package's `react-native` entry point. */
function preferReactNativeEntry(manifest) {
  if (manifest.name === 'react-native') {
    // The preset mocks subpaths that `exports` hides.
    return { ...manifest, exports: undefined };
  }
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: preferReactNativeEntry });
