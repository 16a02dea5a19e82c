import type { ColorName } from '@/constants/theme';

export const tones = {
  brand: { foreground: 'brandText', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'divider' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
