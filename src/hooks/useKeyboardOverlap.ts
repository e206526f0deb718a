import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the height that the keyboard covers at the bottom of the window, including the safe-area inset, or 0.
 * Unlike KeyboardAvoidingView, it also counts a keyboard that the previous screen left open.
 */
export function useKeyboardOverlap(): number {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()!.height : 0,
  );

  useEffect(() => {
    function animateToHeight(event: KeyboardEvent, height: number) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(height);
    }
    // Only iOS emits the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) =>
        animateToHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', (event) => animateToHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', (event) => setKeyboardHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's height excludes the navigation bar.
  return keyboardHeight > 0 && Platform.OS === 'android' ? keyboardHeight + bottom : keyboardHeight;
}
