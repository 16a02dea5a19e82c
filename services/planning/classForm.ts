/** Converts between the class editor's values and the API's events. */
import type {
  CategoryResponse,
  CreateEventRequest,
  EditScope,
  EventResponse,
  EventSeriesResponse,
  Recurrence,
  UpdateEventRequest,
} from '@/services/api/generated';
import { addDays, getLocalDay, getLocalTime, getWeekdayIndex, toInstant } from '@/utils/days';

const DEFAULT_TIME = '18:00';
const DEFAULT_SERIES_DAYS = 12 * 7;

export type ClassFormValues = {
  scope: EditScope;
  categoryId: string;
  title: string;
  day: string;
  time: string;
  durationMin: string;
  capacity: string;
  cutoffHours: string;
  location: string;
  instructorName: string;
  description: string;
  repeat: RepeatValues;
};

export type RepeatValues = {
  isOn: boolean;
  /** ISO weekdays besides the class's own, which always repeats. */
  otherWeekdays: number[];
  intervalWeeks: number;
  lastDay: string | null;
};

const NO_REPEAT: RepeatValues = { isOn: false, otherWeekdays: [], intervalWeeks: 1, lastDay: null };

export function getIsoWeekday(day: string): number {
  return getWeekdayIndex(day) + 1;
}

export function getDefaultLastDay(day: string): string {
  return addDays(day, DEFAULT_SERIES_DAYS);
}

/** Starts at the default time on `day`, or at the next full hour if that has passed. */
export function buildNewValues(
  category: CategoryResponse,
  day: string,
  now: Date,
  timeZone: string,
): ClassFormValues {
  const inOneHour = new Date(now.getTime() + 60 * 60 * 1000);
  const earliestDay = getLocalDay(inOneHour, timeZone);
  const earliestTime = `${getLocalTime(inOneHour, timeZone).slice(0, 2)}:00`;
  return {
    scope: 'single',
    categoryId: category.id,
    title: category.name,
    day: day > earliestDay ? day : earliestDay,
    time: day > earliestDay || DEFAULT_TIME > earliestTime ? DEFAULT_TIME : earliestTime,
    durationMin: '60',
    capacity: '12',
    cutoffHours: '2',
    location: '',
    instructorName: '',
    description: '',
    repeat: NO_REPEAT,
  };
}

export function buildEditValues(
  event: EventResponse,
  series: EventSeriesResponse | undefined,
  timeZone: string,
): ClassFormValues {
  return {
    scope: 'single',
    categoryId: event.categoryId,
    title: event.title,
    day: getLocalDay(event.startAt, timeZone),
    time: getLocalTime(event.startAt, timeZone),
    durationMin: String(event.durationMin),
    capacity: String(event.capacity),
    cutoffHours: String(event.cutoffHours),
    location: event.location,
    instructorName: event.instructorName ?? '',
    description: event.description,
    repeat: series ? buildRepeatValues(series) : NO_REPEAT,
  };
}

function buildRepeatValues(series: EventSeriesResponse): RepeatValues {
  const { weekdays, occurrenceDate, intervalWeeks, lastDay } = series;
  const otherWeekdays = weekdays.filter((weekday) => weekday !== getIsoWeekday(occurrenceDate));
  return { isOn: true, otherWeekdays, intervalWeeks, lastDay };
}

/** The copy is on the same weekday, in the first later week that has not passed. */
export function buildDuplicateValues(event: EventResponse, today: string, timeZone: string) {
  const values = buildEditValues(event, undefined, timeZone);
  let day = addDays(values.day, 7);
  while (day <= today) day = addDays(day, 7);
  return { ...values, day };
}

/** A class that was moved by itself stands for its original weekday until its day is edited. */
export function getOwnWeekday(day: string, savedDay?: string, series?: EventSeriesResponse) {
  return getIsoWeekday(series && day === savedDay ? series.occurrenceDate : day);
}

function buildRecurrence(repeat: RepeatValues, ownWeekday: number): Recurrence {
  const weekdays = [...new Set([ownWeekday, ...repeat.otherWeekdays])];
  return { weekdays, intervalWeeks: repeat.intervalWeeks, lastDay: repeat.lastDay };
}

function buildEventFields(values: ClassFormValues, timeZone: string) {
  return {
    categoryId: values.categoryId,
    title: values.title.trim(),
    startAt: toInstant(values.day, values.time, timeZone),
    durationMin: Number(values.durationMin),
    capacity: Number(values.capacity),
    cutoffHours: Number(values.cutoffHours),
    location: values.location.trim(),
    instructorName: values.instructorName.trim(),
    description: values.description.trim(),
  };
}

export function buildCreateRequest(values: ClassFormValues, timeZone: string): CreateEventRequest {
  const { repeat, day } = values;
  const recurrence = repeat.isOn ? buildRecurrence(repeat, getIsoWeekday(day)) : null;
  return { ...buildEventFields(values, timeZone), recurrence };
}

/** Holds only the edited fields, so that the others are not copied to following classes. */
export function buildUpdateRequest(
  values: ClassFormValues,
  savedValues: ClassFormValues,
  series: EventSeriesResponse | undefined,
  timeZone: string,
): UpdateEventRequest {
  const savedFields: Record<string, unknown> = buildEventFields(savedValues, timeZone);
  const editedFields = Object.entries(buildEventFields(values, timeZone)).filter(
    ([name, value]) => value !== savedFields[name],
  );
  const request: UpdateEventRequest = { ...Object.fromEntries(editedFields), scope: values.scope };
  const isRepeatEdited = JSON.stringify(values.repeat) !== JSON.stringify(savedValues.repeat);
  if (values.repeat.isOn && isRepeatEdited && (!series || values.scope === 'following')) {
    const ownWeekday = getOwnWeekday(values.day, savedValues.day, series);
    request.recurrence = buildRecurrence(values.repeat, ownWeekday);
  }
  return request;
}
