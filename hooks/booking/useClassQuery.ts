import { useStudio } from '@/hooks/useAccount';
import {
  api,
  useGetEventQuery,
  type EventDetailResponse,
  type EventResponse,
} from '@/services/api/generated';

/** The detail fields are missing while only the schedule's copy is known. */
export type ClassDetails = EventResponse & Partial<EventDetailResponse>;

/** Falls back to the cached schedule, so a class opens at once and also offline. */
export function useClassQuery(eventId: string) {
  const query = useGetEventQuery({ eventId });
  const { scheduledEvent } = api.endpoints.listEvents.useQueryState(
    { studioId: useStudio().id },
    {
      selectFromResult: ({ currentData }) => ({
        scheduledEvent: currentData?.items.find(({ id }) => id === eventId),
      }),
    },
  );
  const currentData: ClassDetails | undefined = query.currentData ?? scheduledEvent;
  return { ...query, currentData };
}
