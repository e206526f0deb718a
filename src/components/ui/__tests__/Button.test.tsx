import { render, screen } from '@testing-library/react-native';
import { darkColors } from '@/theme/tokens';
import { Button } from '../Button';

test('a loading button is disabled and keeps its colours', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.getByRole('button')).toHaveStyle({ opacity: 1, backgroundColor: darkColors.accent });
});

test('a disabled primary button has a neutral fill', () => {
  render(<Button label="Save" isDisabled onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({ opacity: 1, backgroundColor: darkColors.surfaceRaised });
});

test('a disabled secondary button is translucent', () => {
  render(<Button label="Save" variant="secondary" isDisabled onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.45 });
});
