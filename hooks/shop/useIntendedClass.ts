import { skipToken } from '@reduxjs/toolkit/query';
import { useGetEventQuery } from '@/services/api/generated';

/** The class from which the client came to the Shop, once it has loaded. */
export function useIntendedClass(eventId: string | undefined) {
  return useGetEventQuery(eventId ? { eventId } : skipToken).currentData;
}
