import type { ApiClient } from '../../support/apiServer';
import { createBuyer, PACK } from '../isolatedAccounts';
import type { ScreenCase } from '../screenCase';

async function findPurchasePath(api: ApiClient, kind: 'overdue' | 'withdrawals') {
  return `/purchases/${(await api.get(`/insights/attention/${kind}`)).items[0].purchaseId}`;
}

async function findClientId(api: ApiClient) {
  return (await api.get('/clients?search=Camille')).items[0].id;
}

async function createCoachWithWithdrawal(api: ApiClient) {
  const { coach, client } = await createBuyer(api, PACK);
  const [purchase] = (await client.api.get('/me/purchases')).items;
  await client.api.post(`/purchases/${purchase.id}/withdrawal`);
  return coach.email;
}

async function declineWithdrawal(api: ApiClient) {
  const path = await findPurchasePath(api, 'withdrawals');
  await api.post(`${path}/withdrawal/decline`, { reason: 'The pack was bought at the desk.' });
  return path;
}

const withdrawalCase = { account: createCoachWithWithdrawal, isStatic: true };

export const screenCases: ScreenCase[] = [
  { name: 'insights', account: 'coach', emptyAccount: 'newCoach', path: '/insights' },
  {
    name: 'insights-month',
    account: 'coach',
    path: '/insights',
    prepare: (page, t) => page.getByRole('tab', { name: t('insights.periods.month') }).click(),
  },
  { name: 'overdue', account: 'coach', emptyAccount: 'newCoach', path: '/attention/overdue' },
  { name: 'lapsed', account: 'coach', path: '/attention/lapsed', isStatic: true },
  { name: 'withdrawals', ...withdrawalCase, path: '/attention/withdrawals' },
  { name: 'withdrawal', ...withdrawalCase, path: (api) => findPurchasePath(api, 'withdrawals') },
  {
    name: 'withdrawal-decline',
    ...withdrawalCase,
    path: (api) => findPurchasePath(api, 'withdrawals'),
    prepare: (page, t) =>
      page.getByRole('button', { name: t('backOffice.withdrawal.decline') }).click(),
  },
  { name: 'withdrawal-declined', ...withdrawalCase, path: declineWithdrawal },
  { name: 'exports', account: 'coach', path: '/exports', isStatic: true },
  {
    name: 'purchase-owed',
    account: 'coach',
    path: (api) => findPurchasePath(api, 'overdue'),
    isStatic: true,
  },
  {
    name: 'settle',
    account: 'coach',
    path: (api) => findPurchasePath(api, 'overdue'),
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
