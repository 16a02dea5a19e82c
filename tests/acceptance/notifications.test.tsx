import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { bookAsCoach, createBookedClass, createStudioWithClass } from '../support/classBookings';
import { device, launchAppAs, restartApp } from '../support/device';
import { buyProduct, createCoach, createEvent, createProduct } from '../support/factories';
import { press, toggleSwitch } from '../support/gestures';
import { listEmails } from '../support/testServer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('inbox', () => {
  test('the badge counts a notification as it arrives', async () => {
    const { coach, client, event } = await createStudioWithClass();
    await launchAppAs(client, '/schedule');
    await screen.findByText('Vinyasa Flow');

    await bookAsCoach(coach, client, event);

    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('a new message appears in the open inbox', async () => {
    const { coach, client, event } = await createBookedClass();
    await launchAppAs(client, '/inbox');
    await screen.findByRole('button', { name: /^Unread/ });

    await coach.api.post(`/events/${event.id}/messages`, { text: 'Bring a towel' });

    expect(await screen.findByText(/Bring a towel/)).toBeOnTheScreen();
  });

  test('a notification opens its class', async () => {
    const { client } = await createBookedClass();
    await launchAppAs(client, '/inbox');

    await press(/^Unread/);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('opening a notification clears the badge', async () => {
    const { client } = await createBookedClass();
    await launchAppAs(client, '/schedule');
    await press('Inbox, 1 unread');

    await press(/^Unread/);
    await screen.findByRole('button', { name: 'Cancel booking' });
    await press('Back');
    await press('Back');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('a notification of another studio switches to that studio', async () => {
    const { client } = await createStudioWithClass();
    const otherCoach = await createCoach({ studioName: 'Zen Loft' });
    await client.api.post('/studios/join', { joinCode: otherCoach.studio.joinCode });
    await bookAsCoach(otherCoach, client, await createEvent(otherCoach, { title: 'Yin Yoga' }));
    await launchAppAs(client, '/schedule');
    await screen.findByText('Vinyasa Flow');
    await press('Inbox, 1 unread');

    await press(/^Unread/);
    await screen.findByRole('button', { name: 'Cancel booking' });
    await press('Back');
    await press('Back');

    expect(await screen.findByText('Zen Loft')).toBeOnTheScreen();
  });

  test('marking all as read leaves nothing unread', async () => {
    const { client } = await createBookedClass();
    await launchAppAs(client, '/inbox');

    await press('Mark all as read');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Unread/ })).not.toBeOnTheScreen(),
    );
  });

  test('an empty inbox says what it is for', async () => {
    await launchAppAs(await createCoach(), '/inbox');

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('a topic that is switched off is no longer e-mailed', async () => {
    const { coach, client, event } = await createBookedClass();
    await launchAppAs(client, '/notification-settings');
    await toggleSwitch('Messages');
    await waitFor(async () => {
      const { items } = await client.api.get('/me/notification-preferences');
      expect(items).toContainEqual({ topic: 'coach_messages', isEmailEnabled: false });
    });

    await coach.api.post(`/events/${event.id}/messages`, { text: 'Bring a towel' });

    expect(JSON.stringify(await listEmails(client.user.email))).not.toContain('Bring a towel');
  });
});

describe('reminders', () => {
  function waitForReminderTimes(...expected: string[]) {
    return waitFor(() =>
      expect(device.reminders.map(({ fireAt }) => fireAt)).toEqual(
        expected.map((time) => new Date(time)),
      ),
    );
  }

  async function launchWithReminder(path = '/schedule') {
    const bookedClass = await createBookedClass();
    await launchAppAs(bookedClass.client, path);
    await waitForReminderTimes('2027-01-11T16:30:00Z');
    return bookedClass;
  }

  test('the permission is requested after the first booking, not before', async () => {
    const { coach, client, event } = await createStudioWithClass();
    await buyProduct(client, await createProduct(coach));
    await launchAppAs(client, `/classes/${event.id}?book=1`);
    await screen.findByRole('button', { name: 'Confirm booking' });
    expect(device.reminderPermission).toBe('undetermined');

    await press('Confirm booking');

    await waitFor(() => expect(device.reminderPermission).toBe('granted'));
  });

  test('a reminder names the class, its time and its location', async () => {
    await launchWithReminder();

    expect(device.reminders).toMatchObject([
      { title: 'Vinyasa Flow', body: 'Today at 18:30 · Main room · Studio Alma' },
    ]);
  });

  test('a reminder follows a moved class', async () => {
    const { coach, event } = await launchWithReminder();

    await coach.api.patch(`/events/${event.id}`, { startAt: '2027-01-11T19:00:00Z' });

    await waitForReminderTimes('2027-01-11T18:00:00Z');
  });

  test('a cancelled class loses its reminder', async () => {
    const { coach, event } = await launchWithReminder();

    await coach.api.post(`/events/${event.id}/cancel`);

    await waitForReminderTimes();
  });

  test('another lead time moves the reminder', async () => {
    await launchWithReminder('/notification-settings');

    await press('3 hours', 'radio');

    await waitForReminderTimes('2027-01-11T14:30:00Z');
  });

  test('a reminder whose time has passed is not scheduled', async () => {
    await launchWithReminder('/notification-settings');

    await press('24 hours', 'radio');

    await waitForReminderTimes();
  });

  test('switching reminders off removes them', async () => {
    await launchWithReminder('/notification-settings');

    await toggleSwitch('Remind me');

    await waitForReminderTimes();
  });

  test('a denied permission leads to the system settings', async () => {
    const { client } = await createBookedClass();
    device.reminderPermission = 'denied';
    await launchAppAs(client, '/notification-settings');

    await press('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a tap opens the class', async () => {
    const { event } = await launchWithReminder();

    await act(async () => device.tapReminder(event.id));

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('a tap that launches the app opens the class', async () => {
    const { event } = await launchWithReminder();
    device.launchReminderEventId = event.id;

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  });

  test('closing the app keeps the reminders', async () => {
    await launchWithReminder();

    screen.unmount();

    expect(device.reminders).toHaveLength(1);
  });

  test('the end of the session clears the reminders', async () => {
    const { client } = await launchWithReminder();

    await client.api.post('/auth/signout');

    await waitForReminderTimes();
  });
});

describe('calendar', () => {
  beforeEach(() => {
    jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  });

  test('one tap hands the feed to the calendar app', async () => {
    const { client } = await createBookedClass();
    await launchAppAs(client, '/calendar');

    await press('Add to my calendar');

    await screen.findByText('Your link is ready');
    const { feed } = await client.api.get('/me/calendar-feed');
    const webcalUrl = feed.url.replace('http', 'webcal');
    const googleUrl = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`;
    expect(Linking.openURL).toHaveBeenCalledWith(Platform.OS === 'ios' ? webcalUrl : googleUrl);
  });

  test('without a calendar app, the user is told to copy the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
    await launchAppAs(await createCoach(), '/calendar');

    await press('Add to my calendar');

    expect(await screen.findByText(/No calendar app opened/)).toBeOnTheScreen();
  });

  test('the copied link serves the booked class', async () => {
    const { client } = await createBookedClass();
    await launchAppAs(client, '/calendar');

    await press('Copy link for another calendar');

    await screen.findByText('Link copied');
    const response = await fetch(jest.mocked(setStringAsync).mock.lastCall![0]);
    expect(await response.text()).toContain('SUMMARY:Vinyasa Flow');
  });

  test('turning the link off revokes it', async () => {
    const coach = await createCoach();
    const { url } = await coach.api.post('/me/calendar-feed');
    await launchAppAs(coach, '/calendar');

    await press('Turn off the link');
    await press('Turn off');

    await screen.findByText('The link is off');
    expect((await fetch(url)).status).toBe(404);
  });
});
