import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The height that the keyboard covers, from the bottom of the window. */
export const KEYBOARD_OVERLAP = 336;

/** Emits the event of the preset's platform. Android's height excludes the navigation bar. */
export function showKeyboard(): void {
  const height = KEYBOARD_OVERLAP - (Platform.OS === 'android' ? SAFE_AREA_INSETS.bottom : 0);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

export function hideKeyboard(): void {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
}
