const nativeResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (path, inner) =>
      nativeResolver(path, {
        ...inner,
        defaultResolver: options.defaultResolver,
      }),
  });
