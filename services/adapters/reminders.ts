import * as Notifications from 'expo-notifications';
import type { ReminderScheduler } from './types';

const CHANNEL_ID = 'reminders';

export const nativeReminderScheduler: ReminderScheduler = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  async replaceReminders(reminders, channelName) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, fireAt, eventId } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { eventId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    }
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
