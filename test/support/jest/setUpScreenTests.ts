import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

// jest-expo replaces these with implementations that need a native module.
for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 45_000 });

// The Reanimated mock that expo-router installs has no `useReducedMotion`.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

// Replies from the emulators update the stores at any time, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
