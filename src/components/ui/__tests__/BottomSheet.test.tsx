import { screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, Text } from 'react-native';
import { spacing } from '@/theme/tokens';
import { hideKeyboard, KEYBOARD_OVERLAP, SAFE_AREA_INSETS, showKeyboard } from '@test/support/keyboard';
import { renderInSafeArea } from '@test/support/renderInSafeArea';
import { BottomSheet } from '../BottomSheet';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function renderSheet(footer?: ReactNode) {
  renderInSafeArea(
    <BottomSheet title="Sheet" onClose={jest.fn()} footer={footer}>
      {null}
    </BottomSheet>,
  );
}

/** Returns the distance from the end of the sheet's content to the bottom of the window. */
function getBottomSpace(): number {
  const sheetStyle = screen.getByLabelText('Sheet').props.style;
  const contentStyle = screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle;
  return StyleSheet.flatten(sheetStyle).paddingBottom + StyleSheet.flatten(contentStyle).paddingBottom;
}

beforeEach(() => dismissKeyboard.mockClear());
afterEach(hideKeyboard);

test('the content ends above the home bar', () => {
  renderSheet();
  expect(getBottomSpace()).toBe(SAFE_AREA_INSETS.bottom + spacing.md);
});

test('an open keyboard replaces the bottom inset', () => {
  renderSheet();
  showKeyboard();
  expect(getBottomSpace()).toBe(KEYBOARD_OVERLAP + spacing.md);
});

test('the footer is outside the scrolling content', () => {
  renderSheet(<Text>Save</Text>);
  expect(screen.getByText('Save')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText('Save')).toBeNull();
});

test('opening dismisses the keyboard', () => {
  renderSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('closing dismisses the keyboard', () => {
  renderSheet();
  dismissKeyboard.mockClear();
  screen.unmount();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
