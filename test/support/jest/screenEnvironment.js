const { TestEnvironment } = require('jest-environment-node');

const NETWORK_GLOBALS = ['fetch', 'Headers', 'Request', 'Response', 'TextDecoder', 'URL', 'URLSearchParams'];

/** React Native's test environment, keeping Node's networking so that the tests can reach the emulators. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = Object.fromEntries(NETWORK_GLOBALS.map((name) => [name, globalThis[name]]));
  }
};
