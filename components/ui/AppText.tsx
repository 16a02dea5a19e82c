import { Text, type TextProps } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, textStyles, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = TextProps & {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
};

export function AppText({ variant = 'body', weight, color = 'text', style, ...props }: Props) {
  const colors = useColors();
  const { fontSize, lineHeight, weight: defaultWeight } = textStyles[variant];
  const fontFamily = fontFamilies[weight ?? defaultWeight];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize, lineHeight, fontFamily, color: colors[color] }, style]}
      {...props}
    />
  );
}
