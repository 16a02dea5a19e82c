/** A day is a calendar date such as `2027-01-11`. It has no time zone. */
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getDateFormat } from './intlFormats';

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(firstDay)) / DAY_MS;
}

export function listDays(firstDay: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** 0 is Monday. */
export function getWeekdayIndex(day: string): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function getWeekStart(day: string): string {
  return addDays(day, -getWeekdayIndex(day));
}

export function isDay(value: string | Date): value is string {
  return typeof value === 'string' && !value.includes('T');
}

export function getLocalDay(instant: string | Date, timeZone: string): string {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
  const [day, month, year] = getDateFormat('en-GB', options).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: string | Date, timeZone: string): string {
  const options = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone } as const;
  return getDateFormat('en-GB', options).format(new Date(instant));
}

export function toInstant(day: string, time: string, timeZone: string): string {
  return fromZonedTime(`${day}T${time}`, timeZone).toISOString();
}
