import type { i18n as Translator } from 'i18next';
import type { Reminder } from '@/services/adapters/types';
import type { ReminderResponse } from '@/services/api/generated';
import { getLocalDay } from '@/utils/days';
import { createFormatters } from '@/utils/formatters';

type Options = { leadMinutes: number; t: Translator['t']; language: string };

/** The text is written for the moment at which it appears, in the time zone of the class. */
export function buildReminder(booking: ReminderResponse, options: Options): Reminder {
  const { eventId, title, startAt, timezone, location, studioName } = booking;
  const { leadMinutes, t, language } = options;
  const { formatDate, formatTime } = createFormatters(language, timezone);
  const fireAt = new Date(Date.parse(startAt) - leadMinutes * 60_000);
  const isSameDay = getLocalDay(fireAt, timezone) === getLocalDay(startAt, timezone);
  const startTime = t('notifications.reminders.startTime', {
    day: isSameDay ? t('common.today') : formatDate(startAt, 'full'),
    time: formatTime(startAt),
  });
  const body = [startTime, location, studioName].filter(Boolean).join(' · ');
  return { id: eventId, eventId, title, body, fireAt };
}
