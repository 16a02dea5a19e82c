import type { ClosureResponse, EventResponse } from '@/services/api/generated';
import { addDays, countDaysBetween, getLocalDay, getWeekStart, listDays } from '@/utils/days';

/** Planning reaches this many weeks into the past and into the future. */
export const PLANNING_REACH_WEEKS = 104;

export function getPlanningRange(today: string) {
  const weekStart = getWeekStart(today);
  return {
    firstDay: addDays(weekStart, -PLANNING_REACH_WEEKS * 7),
    lastDay: addDays(weekStart, PLANNING_REACH_WEEKS * 7 - 1),
  };
}

/** A link can carry any text as its day. */
export function parseDayParameter(text: string | undefined, today: string): string {
  const { firstDay, lastDay } = getPlanningRange(today);
  const isValid = text && /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
  return isValid && text >= firstDay && text <= lastDay ? addDays(text, 0) : today;
}

export function getMonthStart(day: string, monthOffset = 0): string {
  const date = new Date(day);
  const monthStart = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
  return new Date(monthStart).toISOString().slice(0, 10);
}

/** Rows of seven days from Monday, padded with days of the adjacent months. */
export function listMonthWeeks(monthStart: string): string[][] {
  const firstDay = getWeekStart(monthStart);
  const weekCount = Math.ceil(countDaysBetween(firstDay, getMonthStart(monthStart, 1)) / 7);
  return Array.from({ length: weekCount }, (_, index) => listDays(addDays(firstDay, index * 7), 7));
}

export type DayFigures = { classCount: number; bookedCount: number; capacity: number };

/** Has an entry for each day with a scheduled event. */
export function sumFiguresByDay(events: EventResponse[], timeZone: string) {
  const figuresByDay = new Map<string, DayFigures>();
  for (const event of events.filter(({ status }) => status === 'scheduled')) {
    const day = getLocalDay(event.startAt, timeZone);
    const figures = figuresByDay.get(day) ?? { classCount: 0, bookedCount: 0, capacity: 0 };
    figures.classCount += 1;
    figures.bookedCount += event.bookedCount;
    figures.capacity += event.capacity;
    figuresByDay.set(day, figures);
  }
  return figuresByDay;
}

export function findClosure(closures: ClosureResponse[] | undefined, day: string) {
  return closures?.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
}
