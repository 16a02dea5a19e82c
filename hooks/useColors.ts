import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Palette } from '@/constants/theme';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
