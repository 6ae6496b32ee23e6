const resolve = require('react-native-reanimated/jest/resolver');

/** Resolves packages as Metro does, by their `react-native` field first. */
module.exports = (request, options) => resolve(request, {
    ...options,
    packageFilter: (manifest) => (
        typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest
    ),
});
