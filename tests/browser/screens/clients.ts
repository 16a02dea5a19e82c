import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

const SPREADSHEET = [
  'Full name;E-mail;Mobile;Classes left;Valid until',
  'Margaux Lenoir;margaux@example.org;06 12 34 56 78;8;03/04/2029',
  'Théo Marchand;theo@example.org;;10;',
  'Sofia Almeida;sofia@;+351 912 345 678;2;05/06/2029',
  'Felix Brandt;felix@example.org;0171 2345678;0;',
].join('\n');

function findClientPath(search: string) {
  return async (api: ApiClient) =>
    `/client/${(await api.get(`/clients?search=${search}`)).items[0].id}`;
}

async function addClientWithCredits(api: ApiClient) {
  const [existingClient] = (await api.get('/clients?search=nora.added')).items;
  if (existingClient) return `/client/${existingClient.id}`;
  const { id, joinedAt } = await api.post('/clients', {
    name: 'Nora Benali',
    email: 'nora.added@example.org',
    phone: '+33 6 45 12 98 30',
    sendInvitation: false,
  });
  const validUntil = `${Number(joinedAt.slice(0, 4)) + 1}-01-31`;
  await api.post(`/clients/${id}/credit-grants`, { credits: 5, validUntil, reason: 'Open day' });
  await api.put(`/clients/${id}/note`, { note: 'Recovering from a knee injury: no jumps.' });
  return `/client/${id}`;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

function openSection(section: 'bookings' | 'purchases' | 'log') {
  return (page: Page, t: TFunction) =>
    page.getByRole('tab', { name: t(`clients.page.sections.${section}`) }).click();
}

async function openColumnsStep(page: Page, t: TFunction) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('clients.import.file.action'));
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(SPREADSHEET) };
  await (await fileChooser).setFiles(file);
  await page.getByText(t('clients.import.columns.title')).waitFor();
}

async function openDateStep(page: Page, t: TFunction) {
  await openColumnsStep(page, t);
  await pressButton(page, t('common.actions.next'));
  await page.getByText(t('clients.import.dates.day_first')).click();
}

async function openReviewStep(page: Page, t: TFunction) {
  await openDateStep(page, t);
  await pressButton(page, t('common.actions.next'));
  await page.getByText(t('clients.import.review.title')).waitFor();
}

/** Holds or answers the request in the page, so every variant finds the same clients to import. */
async function startImport(page: Page, t: TFunction, result?: object) {
  await page.evaluate((body) => {
    const sendRequest = window.fetch;
    window.fetch = (request, options) => {
      if (!(request instanceof Request) || !request.url.endsWith('/apply'))
        return sendRequest(request, options);
      return body ? Promise.resolve(Response.json(body)) : new Promise(() => undefined);
    };
  }, result);
  await page.route('**/progress', (route) => route.fulfill({ json: { percent: 62 } }));
  await openReviewStep(page, t);
  await pressButton(page, t('clients.import.review.submit', { count: 3 }));
}

const importCase = { account: 'coach', path: '/import-clients', isStatic: true } as const;
const clientCase = { account: 'coach', path: findClientPath('client@example.com') } as const;
const addedClientCase = { account: 'coach', path: addClientWithCredits } as const;
const sheetCase = { ...addedClientCase, isStatic: true } as const;

export const screenCases: ScreenCase[] = [
  { name: 'list', account: 'coach', path: '/clients' },
  {
    name: 'list-no-match',
    account: 'coach',
    path: '/clients',
    async prepare(page, t) {
      await page.getByLabel(t('clients.list.search')).fill('Zacharias');
      await page.getByText(t('clients.list.noMatchTitle')).waitFor();
    },
  },
  {
    name: 'list-empty',
    account: 'newCoach',
    path: '/clients',
    responseOverrides: { '/clients?': { items: [], nextCursor: null } },
    isStatic: true,
  },
  {
    name: 'list-uninvited',
    account: 'coach',
    isStatic: true,
    path: (api) => addClientWithCredits(api).then(() => '/clients'),
  },
  { name: 'add', account: 'coach', path: '/add-client', isStatic: true },
  { name: 'page', ...clientCase },
  {
    name: 'page-owing',
    account: 'coach',
    path: findClientPath('overdue@example.com'),
    isStatic: true,
  },
  { name: 'page-added', ...addedClientCase, isStatic: true },
  { name: 'page-bookings', ...clientCase, isStatic: true, prepare: openSection('bookings') },
  { name: 'page-purchases', ...clientCase, isStatic: true, prepare: openSection('purchases') },
  { name: 'page-bookings-empty', ...sheetCase, prepare: openSection('bookings') },
  { name: 'page-log', ...sheetCase, prepare: openSection('log') },
  {
    name: 'page-balances',
    ...clientCase,
    isStatic: true,
    prepare: (page, t) => page.getByText(t('clients.balances.showAll')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'sheet-edit',
    ...sheetCase,
    prepare: (page, t) => pressButton(page, t('clients.form.editTitle')),
  },
  {
    name: 'sheet-note',
    ...sheetCase,
    prepare: (page, t) => pressButton(page, t('clients.note.title')),
  },
  {
    name: 'sheet-discard',
    ...sheetCase,
    prepare: async (page, t) => {
      await pressButton(page, t('clients.note.title'));
      await page.getByLabel(t('clients.note.label'), { exact: true }).click();
      await page.keyboard.type(' Prefers mornings.');
      // The backdrop.
      await page.mouse.click(10, 10);
      await page.getByText(t('common.discard.title')).waitFor();
    },
  },
  {
    name: 'sheet-give',
    ...sheetCase,
    prepare: (page, t) => pressButton(page, t('clients.balances.give')),
  },
  {
    name: 'sheet-change',
    ...sheetCase,
    prepare: (page, t) => pressButton(page, t('clients.balances.change')),
  },
  { name: 'import-file', ...importCase },
  { name: 'import-columns', ...importCase, prepare: openColumnsStep },
  { name: 'import-dates', ...importCase, prepare: openDateStep },
  { name: 'import-review', ...importCase, prepare: openReviewStep },
  { name: 'import-progress', ...importCase, prepare: (page, t) => startImport(page, t) },
  {
    name: 'import-result',
    ...importCase,
    prepare: (page, t) =>
      startImport(page, t, {
        newClientCount: 3,
        creditCount: 18,
        invitationCount: 3,
        invalidRowCount: 1,
      }),
  },
];
