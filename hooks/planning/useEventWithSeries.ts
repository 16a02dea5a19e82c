import { skipToken } from '@reduxjs/toolkit/query';
import { useGetEventQuery, useGetEventSeriesQuery } from '@/services/api/generated';

/** `seriesQuery` is skipped unless the event is a scheduled occurrence of a series. */
export function useEventWithSeries(eventId: string | undefined) {
  const eventQuery = useGetEventQuery(eventId ? { eventId } : skipToken);
  const event = eventQuery.currentData;
  const isRecurring = Boolean(event?.seriesId) && event?.status === 'scheduled';
  const seriesQuery = useGetEventSeriesQuery(eventId && isRecurring ? { eventId } : skipToken);
  return { eventQuery, seriesQuery };
}
