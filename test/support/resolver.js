const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves as Metro does: a package's `react-native` field comes before `main`. */
function selectNativeEntry(manifest) {
  // The React Native preset mocks subpaths that the package's `exports` hides.
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined };
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string' ? { ...manifest, main: nativeEntry } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectNativeEntry });
