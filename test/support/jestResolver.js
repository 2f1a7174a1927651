const nativeResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// Metro takes a package's react-native entry, and bottom-sheet needs that one.
const asMetroDoes = pkg =>
  pkg.name === '@gorhom/bottom-sheet'
    ? {...pkg, main: pkg['react-native']}
    : pkg;

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (path, inner) =>
      nativeResolver(path, {
        ...inner,
        defaultResolver: options.defaultResolver,
        packageFilter: asMetroDoes,
      }),
  });
