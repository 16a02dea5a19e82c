import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Pressable, processColor, StyleSheet, View } from 'react-native';
import { darkColors, lightColors } from '@/constants/theme';

afterEach(() => act(() => colorScheme.set('system')));

test.each([
  ['light', lightColors],
  ['dark', darkColors],
] as const)('colour classes resolve to the %s palette', (scheme, palette) => {
  render(<View testID="view" className="border-divider bg-scrim" />);

  act(() => colorScheme.set(scheme));

  const style = StyleSheet.flatten(screen.getByTestId('view').props.style);
  expect(processColor(style.borderColor)).toBe(processColor(palette.divider));
  expect(processColor(style.backgroundColor)).toBe(processColor(palette.scrim));
});

test('an active class applies together with the style prop', () => {
  render(<Pressable testID="button" className="active:opacity-70" style={{ borderWidth: 2 }} />);

  fireEvent(screen.getByTestId('button'), 'pressIn');

  expect(StyleSheet.flatten(screen.getByTestId('button').props.style)).toEqual({
    opacity: expect.closeTo(0.7),
    borderWidth: 2,
  });
});
