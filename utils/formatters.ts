import { getLocalTime, isDay } from './days';
import { getDateFormat, getNumberFormat } from './intlFormats';

const DATE_STYLES = {
  /** 11 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 11 January */
  medium: { day: 'numeric', month: 'long' },
  /** 11 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 11 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Mon 11 Jan */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthNarrow: { month: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function createFormatters(locale: string, timeZone: string) {
  const formatEuros = (cents: number, fractionDigits: number) =>
    getNumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(cents / 100);
  const formatTime = (instant: string | Date) => getLocalTime(instant, timeZone);

  return {
    /** €89.00 */
    formatMoney: (cents: number) => formatEuros(cents, 2),
    /** €89, or €89.50 */
    formatPrice: (cents: number) => formatEuros(cents, cents % 100 === 0 ? 0 : 2),
    /** 89.00, for a price field */
    formatAmount: (cents: number) =>
      getNumberFormat(locale, { minimumFractionDigits: 2, useGrouping: false }).format(cents / 100),
    /** 0.79 becomes 79% */
    formatPercent: (ratio: number) => getNumberFormat(locale, { style: 'percent' }).format(ratio),
    /** Takes a day, or an instant, which it shows in `timeZone`. */
    formatDate: (value: string | Date, style: DateStyle = 'medium') =>
      getDateFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: isDay(value) ? 'UTC' : timeZone,
      }).format(new Date(value)),
    formatTime,
    formatTimeRange: (startAt: string, endAt: string) =>
      `${formatTime(startAt)} – ${formatTime(endAt)}`,
  };
}
