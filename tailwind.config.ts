import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { darkColors, lightColors, radii, type Palette } from './constants/theme';

function mapEntries<Value>(
  record: Record<string, Value>,
  mapEntry: (name: string, value: Value) => [string, string],
) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => mapEntry(name, value)));
}

function getVariableName(colorName: string) {
  return `--color-${colorName.toLowerCase()}`;
}

function declareVariables(palette: Palette) {
  return { ':root': mapEntries(palette, (name, color) => [getVariableName(name), color]) };
}

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/*.tsx', './dev/*/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: mapEntries(lightColors, (name) => [name, `var(${getVariableName(name)})`]),
      borderRadius: mapEntries(radii, (name, radius) => [name, `${radius}px`]),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase(declareVariables(lightColors));
      addBase({ '@media (prefers-color-scheme: dark)': declareVariables(darkColors) });
    }),
  ],
} satisfies Config;
