import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { ClosureResponse, EventResponse } from '@/services/api/generated';
import { addDays } from '@/utils/days';
import type { ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

/** Returns the busiest of the listed classes that matches. */
async function findEvent(api: ApiClient, isMatch: (event: EventResponse) => boolean) {
  const events: EventResponse[] = (await api.get('/events')).items;
  const matches = events.filter((event) => event.status === 'scheduled' && isMatch(event));
  return matches.sort((first, second) => second.bookedCount - first.bookedCount)[0]!;
}

const findOpenEvent = (api: ApiClient) =>
  findEvent(api, (event) => event.spotsLeft > 0 && !event.attendedCount && event.seriesId !== null);

async function getRosterPath(api: ApiClient) {
  return `/roster/${(await findOpenEvent(api)).id}`;
}

async function getBookClientPath(api: ApiClient) {
  return `/book-client?eventId=${(await findOpenEvent(api)).id}`;
}

async function ensureClosure(api: ApiClient): Promise<ClosureResponse> {
  const [closure] = (await api.get('/closures')).items;
  if (closure) return closure;
  const firstDay = addDays((await findOpenEvent(api)).startAt.slice(0, 10), 60);
  await api.post('/closures', { firstDay, lastDay: addDays(firstDay, 6), reason: 'Spring break' });
  return (await api.get('/closures')).items[0];
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, disabled: false }).last().click();
}

async function chooseClassAction(page: Page, t: TFunction, name: string) {
  await pressButton(page, t('common.actions.more'));
  await pressButton(page, name);
}

function openFirstEntry(page: Page) {
  return page.getByRole('checkbox').first().locator('../..').getByRole('button').click();
}

const coachCases: Omit<ScreenCase, 'account'>[] = [
  { name: 'planning', path: '/planning', emptyAccount: 'newCoach' },
  {
    name: 'month-view',
    path: '/planning',
    prepare: (page, t) => pressButton(page, t('planning.month.title')),
  },
  {
    name: 'schedule-tools',
    path: '/planning',
    prepare: (page, t) => pressButton(page, t('planning.tools')),
  },
  { name: 'class-new', path: '/class-editor', emptyAccount: 'newCoach' },
  {
    name: 'class-edit-following',
    path: async (api) => `/class-editor?eventId=${(await findOpenEvent(api)).id}`,
    async prepare(page, t) {
      await page.getByRole('tab', { name: t('planning.scope.following') }).click();
      await page.getByLabel(t('planning.editor.location')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'roster',
    async path(api) {
      const event = await findOpenEvent(api);
      const { entries } = await api.get(`/events/${event.id}/roster`);
      await api.put(`/bookings/${entries[1].bookingId}/attendance`, { status: 'attended' });
      return `/roster/${event.id}`;
    },
  },
  {
    name: 'roster-waitlist',
    path: async (api) => `/roster/${(await findEvent(api, (event) => event.waitlistCount > 0)).id}`,
    async prepare(page) {
      await page.getByRole('checkbox').first().hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'roster-empty',
    path: async (api) => `/roster/${(await findEvent(api, (event) => !event.bookedCount)).id}`,
    isStatic: true,
  },
  { name: 'roster-entry', path: getRosterPath, prepare: openFirstEntry },
  {
    name: 'roster-cancel-booking',
    path: getRosterPath,
    async prepare(page, t) {
      await openFirstEntry(page);
      await pressButton(page, t('planning.booking.cancel'));
    },
  },
  {
    name: 'class-menu',
    path: getRosterPath,
    prepare: (page, t) => pressButton(page, t('common.actions.more')),
  },
  {
    name: 'class-message',
    path: getRosterPath,
    prepare: (page, t) => chooseClassAction(page, t, t('planning.message.title')),
  },
  {
    name: 'class-cancel',
    path: getRosterPath,
    prepare: (page, t) => chooseClassAction(page, t, t('planning.cancel.submit', { count: 1 })),
  },
  { name: 'book-client', path: getBookClientPath },
  {
    name: 'book-client-payment',
    path: getBookClientPath,
    prepare: (page) => page.getByRole('button', { name: /\d/, disabled: false }).first().click(),
  },
  { name: 'categories', path: '/categories', emptyAccount: 'newCoach' },
  {
    name: 'categories-reorder',
    path: '/categories',
    prepare: (page, t) => pressButton(page, t('planning.categories.reorder')),
  },
  { name: 'category-edit', path: '/categories', prepare: (page) => pressButton(page, /Yoga/) },
  {
    name: 'close-studio',
    async path(api) {
      await ensureClosure(api);
      return `/close-studio?day=${(await findOpenEvent(api)).startAt.slice(0, 10)}`;
    },
  },
  {
    name: 'planning-closed',
    path: async (api) => `/planning?day=${(await ensureClosure(api)).firstDay}`,
    isStatic: true,
  },
];

export const screenCases: ScreenCase[] = coachCases.map((screenCase) => ({
  ...screenCase,
  account: 'coach',
}));
