import * as Notifications from 'expo-notifications';
import { nativeReminderScheduler } from '@/services/adapters/reminders';

const mockScheduled = new Map<string, object>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockScheduled.delete(identifier),
  scheduleNotificationAsync: async (request: any) => mockScheduled.set(request.identifier, request),
}));

function buildReminders(...ids: string[]) {
  return ids.map((id) => ({ id, eventId: id, title: 'Yoga', body: '', fireAt: new Date(0) }));
}

test('the last of two overlapping replacements wins', async () => {
  await Promise.all([
    nativeReminderScheduler.replaceReminders(buildReminders('a', 'b', 'c'), 'Reminders'),
    nativeReminderScheduler.replaceReminders(buildReminders('b'), 'Reminders'),
  ]);

  expect([...mockScheduled.keys()]).toEqual(['b']);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system response %j means %s', async (response, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as any);

  expect(await nativeReminderScheduler.getPermission()).toBe(expected);
});

test('reports the tap that launched the app', () => {
  const response = { notification: { request: { content: { data: { eventId: 'a' } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as any);
  const onTap = jest.fn();

  nativeReminderScheduler.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['a']]);
});
