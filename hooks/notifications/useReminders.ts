import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useListRemindersQuery, type ReminderResponse } from '@/services/api/generated';
import {
  clearRemindersIfSignedOut,
  readReminderPermission,
  requestReminderPermission,
} from '@/store/reminderThunks';
import { buildReminder } from './buildReminder';
import { useIsForeground } from './useIsForeground';
import { useOpenSubject } from './useOpenSubject';

/** Keeps the phone's local notifications in step with a client's upcoming bookings. */
export function useReminders() {
  const isCoach = useAccount().user.role === 'coach';
  const bookings = useListRemindersQuery(undefined, { skip: isCoach }).data?.items;
  useReminderSchedule(bookings);
  useReminderPermission(Boolean(bookings?.length));
  useReminderTaps(bookings);
}

function useReminderSchedule(bookings: ReminderResponse[] | undefined) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders: scheduler, getNow } = useAdapters();
  const preferences = useAppSelector((state) => state.preferences);
  const { language } = i18n;
  const { areRemindersEnabled, reminderLeadMinutes: leadMinutes, reminderPermission } = preferences;
  const channelName = t('notifications.reminders.title');

  useEffect(() => {
    if (!bookings || !reminderPermission) return;
    const isActive = areRemindersEnabled && reminderPermission === 'granted';
    const reminders = (isActive ? bookings : [])
      .map((booking) => buildReminder(booking, { leadMinutes, t, language }))
      .filter(({ fireAt }) => fireAt > getNow());
    void scheduler.replaceReminders(reminders, channelName);
  }, [
    areRemindersEnabled,
    bookings,
    channelName,
    getNow,
    language,
    leadMinutes,
    reminderPermission,
    scheduler,
    t,
  ]);

  useEffect(
    () => () => void dispatch(clearRemindersIfSignedOut(channelName)),
    [channelName, dispatch],
  );
}

/** Asks once, when the first booking gives the question a reason. */
function useReminderPermission(hasBookings: boolean) {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const canRequest = useAppSelector(
    ({ preferences }) =>
      preferences.areRemindersEnabled &&
      preferences.reminderPermission === 'undetermined' &&
      !preferences.hasRequestedReminderPermission,
  );

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isForeground) void dispatch(readReminderPermission());
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (canRequest && hasBookings) void dispatch(requestReminderPermission());
  }, [canRequest, dispatch, hasBookings]);
}

function useReminderTaps(bookings: ReminderResponse[] | undefined) {
  const { reminders: scheduler } = useAdapters();
  const openSubject = useOpenSubject();
  const openClass = useEffectEvent((eventId: string) => {
    const studioId = bookings?.find((booking) => booking.eventId === eventId)?.studioId;
    openSubject({ subjectKind: 'event', subjectId: eventId, studioId });
  });
  useEffect(() => scheduler.subscribeToTaps((eventId) => openClass(eventId)), [scheduler]);
}
