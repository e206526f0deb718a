import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { hideKeyboard, KEYBOARD_OVERLAP, SAFE_AREA_INSETS, showKeyboard } from '@test/support/keyboard';
import { renderInSafeArea } from '@test/support/renderInSafeArea';
import { ScreenFooter } from '../Screen';

const renderFooter = () => renderInSafeArea(<ScreenFooter>{null}</ScreenFooter>);
const getFooter = () => screen.UNSAFE_getByType(ScreenFooter).findByType(View).children[0];

afterEach(hideKeyboard);

test('an open keyboard replaces the bottom inset', () => {
  renderFooter();
  showKeyboard();
  expect(getFooter()).toHaveStyle({ paddingBottom: KEYBOARD_OVERLAP + spacing.md });
});

test('a keyboard that was open before the footer mounted is avoided', () => {
  showKeyboard();
  renderFooter();
  expect(getFooter()).toHaveStyle({ paddingBottom: KEYBOARD_OVERLAP + spacing.md });
});

test('the bottom inset returns when the keyboard closes', () => {
  renderFooter();
  showKeyboard();
  hideKeyboard();
  expect(getFooter()).toHaveStyle({ paddingBottom: SAFE_AREA_INSETS.bottom });
});
