import { useLiveUpdates } from '@/hooks/notifications/useLiveUpdates';
import { useReminders } from '@/hooks/notifications/useReminders';
import { useAppSelector } from '@/hooks/useAppStore';
import { useGetMeQuery, useListStudiosQuery } from '@/services/api/generated';

const RECONNECT_INTERVAL_MS = 5000;

/** The work that runs for as long as a user is signed in. It renders nothing. */
export function BackgroundSync() {
  const isServerReachable = useAppSelector((state) => state.connection.isServerReachable);
  // The first answer after an outage makes every mounted query refetch.
  useGetMeQuery(undefined, { pollingInterval: isServerReachable ? 0 : RECONNECT_INTERVAL_MS });
  useListStudiosQuery();
  useLiveUpdates();
  useReminders();
  return null;
}
