const INK = '#211A15';

export const lightColors = {
  brand: '#FFAB66',
  onBrand: INK,
  brandTint: '#FFF0E0',
  brandText: '#9A4A08',
  brandSoft: '#F5E3CF',
  header: '#FFAB66',
  // The Welcome screen's header, which has cards on it.
  hero: '#FFAB66',
  headerMuted: '#5A3516',
  headerControl: '#FFC99B',
  // The selected day, tab or segment on the header.
  headerActive: INK,
  onHeaderActive: '#FFFFFF',
  background: '#FAF6F0',
  surface: '#FFFFFF',
  text: INK,
  textMuted: '#6B6158',
  inverse: INK,
  onInverse: '#FFFFFF',
  onInverseMuted: '#D9D0C7',
  onInverseAccent: '#FFAB66',
  divider: '#ECE4D9',
  fieldBorder: '#93887D',
  success: '#14724A',
  successTint: '#E2F4EA',
  warning: '#855A00',
  warningTint: '#FFF3CC',
  danger: '#B42B20',
  dangerTint: '#FDE9E6',
  info: '#2C54B8',
  infoTint: '#E7EDFC',
  scrim: '#00000080',
  // QR codes and the logo's highlight stay white in both themes.
  white: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const darkColors: Palette = {
  ...lightColors,
  brandTint: '#3A2A1B',
  brandText: '#FFAB66',
  brandSoft: '#3A2A1B',
  header: '#241E19',
  hero: '#4A2F18',
  headerMuted: '#B3A89D',
  headerControl: '#372F28',
  headerActive: '#FFAB66',
  onHeaderActive: INK,
  background: '#171310',
  surface: '#241E19',
  text: '#F7F1EA',
  textMuted: '#B3A89D',
  inverse: '#F7F1EA',
  onInverse: INK,
  onInverseMuted: '#5C534B',
  onInverseAccent: '#9A4A08',
  divider: '#372F28',
  success: '#6FD6A2',
  successTint: '#17301F',
  warning: '#F2C65C',
  warningTint: '#352A0E',
  danger: '#FF9A8F',
  dangerTint: '#3B1C18',
  info: '#9DB8FF',
  infoTint: '#1B2440',
  scrim: '#000000A6',
};

export const categoryColors = [
  '#2F9E77',
  '#E2573F',
  '#7B61D9',
  '#3B82D6',
  '#D9538F',
  '#C98A12',
  '#1F9BAF',
  '#7A8594',
] as const;

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const textStyles = {
  display: { fontSize: 34, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 26, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 28, weight: 'bold' },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const;

export const radii = { field: 14, card: 20, bar: 24, sheet: 28 } as const;
export const spacing = { gutter: 20, cardGap: 12 } as const;
export const cardShadow = { boxShadow: '0px 4px 12px rgba(0, 0, 0, 0.05)' } as const;
export const MAX_FONT_SCALE = 1.6;
