import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import {
  api,
  useSetAttendanceMutation,
  type RosterEntry,
  type SetAttendanceRequest,
} from '@/services/api/generated';
import { getErrorMessage } from '@/translation/errorMessages';

export type Attendance = SetAttendanceRequest['status'];

/** Shows a status as soon as it is tapped, and takes it back if the server refuses it. */
export function useAttendance(eventId: string, savedEntries: RosterEntry[]) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [saveAttendance] = useSetAttendanceMutation();
  const [pendingStatuses, setPendingStatuses] = useState<Record<string, Attendance | undefined>>(
    {},
  );

  async function setAttendance(bookingId: string, status: Attendance) {
    // Two requests for one booking could arrive in either order.
    if (pendingStatuses[bookingId]) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    setPendingStatuses((statuses) => ({ ...statuses, [bookingId]: status }));
    const { error } = await saveAttendance({ bookingId, setAttendanceRequest: { status } });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      dispatch(
        api.util.updateQueryData('getRoster', { eventId }, ({ entries }) => {
          const entry = entries.find((candidate) => candidate.bookingId === bookingId);
          if (entry) entry.status = status;
        }),
      );
    }
    setPendingStatuses((statuses) => ({ ...statuses, [bookingId]: undefined }));
  }

  const entries = savedEntries.map((entry) => {
    const status = pendingStatuses[entry.bookingId];
    return status ? { ...entry, status } : entry;
  });
  return { entries, setAttendance };
}
