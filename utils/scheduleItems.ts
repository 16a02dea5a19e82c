import { getLocalDay } from './days';

export type ScheduleItem<Event> =
  | { kind: 'day'; key: string; day: string; hasClasses: boolean }
  | { kind: 'class'; key: string; day: string; event: Event };

/** Puts a heading above each day's events. `requestedDay` gets one even if it has no event. */
export function buildScheduleItems<Event extends { id: string; startAt: string }>(
  events: Event[],
  timeZone: string,
  requestedDay: string | null,
): ScheduleItem<Event>[] {
  const classItems = events.map((event) => {
    return {
      kind: 'class',
      key: event.id,
      day: getLocalDay(event.startAt, timeZone),
      event,
    } as const;
  });
  const days = new Set(classItems.map(({ day }) => day));
  if (requestedDay) days.add(requestedDay);

  return [...days].sort().flatMap((day) => {
    const dayItems = classItems.filter((item) => item.day === day);
    return [{ kind: 'day', key: day, day, hasClasses: dayItems.length > 0 } as const, ...dayItems];
  });
}
