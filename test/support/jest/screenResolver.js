const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@?firebase|@google-cloud|@grpc|google-|jose|jwks-rsa|uuid)/;

/** Resolves Firebase to its Node build, which can reach the emulators, and everything else as React Native does. */
module.exports = (request, options) => {
  if (FIREBASE_PACKAGE_PATTERN.test(request) || FIREBASE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, innerOptions) =>
      resolveReactNative(path, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
};
