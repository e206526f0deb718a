import { render } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../Banner';

test('a banner announces its message once to a screen reader', () => {
  const { rerender } = render(<Banner icon={Info} message="Pro is unlocked." />);
  rerender(<Banner icon={Info} message="Pro is unlocked." />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Pro is unlocked.']]);
});
