import { useFormatters } from '@/hooks/useFormatters';
import { useStudio } from '@/hooks/useAccount';
import type { EventResponse } from '@/services/api/generated';
import { getLocalDay } from '@/utils/days';

export function useClassTimes() {
  const { timezone } = useStudio();
  const { formatDate, formatRelativeDay, formatTime, formatTimeRange } = useFormatters();

  return {
    /** Today · 12:15 – 13:00 */
    formatClassTime: ({ startAt, endAt }: Pick<EventResponse, 'startAt' | 'endAt'>) =>
      `${formatRelativeDay(startAt)} · ${formatTimeRange(startAt, endAt)}`,
    /** The time alone when the deadline is on the day of the class. */
    formatDeadline: ({ startAt, cancelDeadline }: EventResponse) =>
      getLocalDay(cancelDeadline, timezone) === getLocalDay(startAt, timezone)
        ? formatTime(cancelDeadline)
        : `${formatDate(cancelDeadline, 'shortWithWeekday')}, ${formatTime(cancelDeadline)}`,
  };
}
