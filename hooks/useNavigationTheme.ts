import { DefaultTheme } from 'expo-router';
import { useMemo } from 'react';
import { useColors } from './useColors';

/** Navigators paint this background behind their screens, where it shows during a transition. */
export function useNavigationTheme() {
  const { background } = useColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}
