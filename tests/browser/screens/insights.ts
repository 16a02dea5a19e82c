import type { ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

async function findOwedPurchasePath(api: ApiClient) {
  return `/purchases/${(await api.get('/insights/attention/overdue')).items[0].purchaseId}`;
}

async function findClientId(api: ApiClient) {
  return (await api.get('/clients?search=Camille')).items[0].id;
}

export const screenCases: ScreenCase[] = [
  { name: 'insights', account: 'coach', emptyAccount: 'newCoach', path: '/insights' },
  {
    name: 'insights-month',
    account: 'coach',
    path: '/insights',
    prepare: (page, t) => page.getByRole('tab', { name: t('insights.periods.month') }).click(),
  },
  { name: 'overdue', account: 'coach', emptyAccount: 'newCoach', path: '/attention/overdue' },
  { name: 'lapsed', account: 'coach', path: '/attention/lapsed' },
  { name: 'exports', account: 'coach', path: '/exports', isStatic: true },
  {
    name: 'settle',
    account: 'coach',
    path: findOwedPurchasePath,
    prepare: (page, t) => page.getByRole('button', { name: t('backOffice.settle.title') }).click(),
  },
  {
    name: 'refund',
    account: 'coach',
    path: async (api) =>
      `/purchases/${(await api.get(`/clients/${await findClientId(api)}/purchases`)).items[0].id}`,
    prepare: (page, t) => page.getByRole('button', { name: t('backOffice.refund.title') }).click(),
  },
  {
    name: 'record-sale',
    account: 'coach',
    path: async (api) => `/client/${await findClientId(api)}`,
    prepare: (page, t) => page.getByRole('button', { name: t('backOffice.sale.title') }).click(),
  },
];
