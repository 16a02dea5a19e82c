import type { ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

async function connectCalendar(api: ApiClient) {
  const { url } = await api.post('/me/calendar-feed');
  await fetch(url);
  return '/calendar';
}

export const screenCases: ScreenCase[] = [
  { name: 'inbox', account: 'client', emptyAccount: 'newClient', path: '/inbox' },
  {
    name: 'inbox-coach',
    account: 'coach',
    emptyAccount: 'newCoach',
    path: '/inbox',
    isStatic: true,
  },
  { name: 'notification-settings', account: 'client', path: '/notification-settings' },
  {
    name: 'notification-settings-coach',
    account: 'coach',
    path: '/notification-settings',
    isStatic: true,
  },
  { name: 'calendar', account: 'client', path: '/calendar' },
  { name: 'calendar-connected', account: 'coach', path: connectCalendar, isStatic: true },
  {
    name: 'calendar-revoke',
    account: 'coach',
    path: connectCalendar,
    prepare: (page, t) =>
      page.getByRole('button', { name: t('notifications.calendar.revoke') }).click(),
  },
];
