import type { EventResponse } from '@/services/api/generated';
import type { ApiClient } from '../../support/apiServer';
import { createClientOfClosedStudio } from '../isolatedAccounts';
import type { ScreenCase } from '../screenCase';

function findClassPath(isMatch: (event: EventResponse) => boolean) {
  return async (api: ApiClient) => {
    const events: EventResponse[] = (await api.get('/events')).items;
    const event = events.find((row) => Date.parse(row.cancelDeadline) > Date.now() && isMatch(row));
    if (!event) throw new Error('The seeded schedule has no matching class');
    return `/classes/${event.id}`;
  };
}

const findOpenClassPath = findClassPath((event) => !event.myBookingId && event.spotsLeft > 0);
const findBookedClassPath = findClassPath((event) => event.myBookingId !== null);
const findFullClassPath = findClassPath(
  (event) => !event.myBookingId && !event.myWaitlistPosition && event.spotsLeft === 0,
);

function pressButton(
  labelKey: 'booking.actions.book' | 'booking.waitlist.join' | 'booking.cancel.action',
): ScreenCase['prepare'] {
  return (page, t) => page.getByRole('button', { name: t(labelKey), exact: true }).click();
}

async function arrangePendingBookings(api: ApiClient) {
  const events: EventResponse[] = (await api.get('/events')).items;
  const event = events.findLast(({ spotsLeft, myBookingId }) => spotsLeft === 0 && !myBookingId);
  await api.post(`/events/${event?.id}/waitlist`);
  await api.post('/standing-bookings', { eventId: event?.id });
  return '/bookings';
}

async function findWaitlistedClassPath(api: ApiClient) {
  await arrangePendingBookings(api);
  return `/classes/${(await api.get('/me/waitlist')).items[0].id}`;
}

async function findPastClassPath(api: ApiClient) {
  return `/classes/${(await api.get('/me/bookings?scope=past')).items[0].eventId}`;
}

async function findUsedEntitlementPath(api: ApiClient) {
  const [booking] = (await api.get('/me/bookings')).items;
  return `/credits/${booking.entitlementId}`;
}

export const screenCases: ScreenCase[] = [
  { name: 'schedule', account: 'client', emptyAccount: 'newClient', path: '/schedule' },
  {
    name: 'schedule-later-day',
    account: 'client',
    path: '/schedule',
    prepare: (page) => page.getByRole('tab').nth(4).click(),
  },
  {
    name: 'schedule-closed-studio',
    account: createClientOfClosedStudio,
    path: '/schedule',
    isStatic: true,
  },
  { name: 'class-detail', account: 'client', path: findOpenClassPath },
  { name: 'class-booked', account: 'client', path: findBookedClassPath, isStatic: true },
  {
    name: 'class-cancel-booking',
    account: 'client',
    path: findBookedClassPath,
    prepare: pressButton('booking.cancel.action'),
  },
  { name: 'class-past', account: 'client', path: findPastClassPath, isStatic: true },
  {
    name: 'product-picker',
    account: 'client',
    path: findOpenClassPath,
    prepare: pressButton('booking.actions.book'),
  },
  {
    name: 'product-picker-overdue',
    account: 'overdueClient',
    path: findOpenClassPath,
    prepare: pressButton('booking.actions.book'),
  },
  {
    name: 'waitlist-sheet',
    account: 'client',
    path: findFullClassPath,
    prepare: pressButton('booking.waitlist.join'),
  },
  { name: 'my-account', account: 'client', emptyAccount: 'newClient', path: '/account' },
  { name: 'my-account-overdue', account: 'overdueClient', path: '/account', isStatic: true },
  {
    name: 'my-account-closed-studio',
    account: createClientOfClosedStudio,
    path: '/account',
    isStatic: true,
  },
  { name: 'my-bookings', account: 'client', emptyAccount: 'newClient', path: '/bookings' },
  {
    name: 'my-bookings-past',
    account: 'client',
    path: '/bookings',
    prepare: (page, t) => page.getByRole('tab', { name: t('booking.bookings.past') }).click(),
  },
  {
    name: 'my-bookings-pending',
    account: 'overdueClient',
    path: arrangePendingBookings,
    isStatic: true,
  },
  {
    name: 'class-waiting',
    account: 'overdueClient',
    path: findWaitlistedClassPath,
    isStatic: true,
  },
  { name: 'entitlement-detail', account: 'client', path: findUsedEntitlementPath },
];
