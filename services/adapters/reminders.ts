import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderPermission, ReminderScheduler } from './types';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that fires while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports `denied` before the first request too, so `canAskAgain` decides.
function toPermission(response: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function writeReminders(reminders: Reminder[], channelName: string) {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (reminders.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Scheduling an existing identifier replaces it.
  for (const { id, title, body, fireAt, eventId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { eventId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

let lastWrite = Promise.resolve();

export const nativeReminderScheduler: ReminderScheduler = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  replaceReminders(reminders, channelName) {
    // Interleaved writes could restore a reminder that the later one removed.
    const runWrite = () => writeReminders(reminders, channelName);
    lastWrite = lastWrite.then(runWrite, runWrite);
    return lastWrite;
  },

  subscribeToTaps(onTap) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const eventId = response?.notification.request.content.data?.eventId;
      if (typeof eventId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onTap(eventId);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
