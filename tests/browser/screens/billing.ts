import type { ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

async function findOwnSubscriptionId(api: ApiClient): Promise<string> {
  return (await api.get('/me/subscriptions')).items.at(-1).id;
}

async function findCamilleSubscriptionId(api: ApiClient): Promise<string> {
  const [client] = (await api.get('/clients?search=client@example.com')).items;
  return (await api.get(`/clients/${client.id}/subscriptions`)).items.at(-1).id;
}

const getOwnPath = (prefix: string) => async (api: ApiClient) =>
  prefix + (await findOwnSubscriptionId(api));
const getCoachPath = (prefix: string) => async (api: ApiClient) =>
  prefix + (await findCamilleSubscriptionId(api));

/** A second subscription, so that the cases that show Camille's first one are unaffected. */
async function createCancellingSubscription(api: ApiClient): Promise<string> {
  const hasCommitment = (item: { minCommitmentPeriods: number }) => item.minCommitmentPeriods > 1;
  const { id: productId } = (await api.get('/products')).items.find(hasCommitment);
  const { id } =
    (await api.get('/me/subscriptions')).items.find(hasCommitment) ??
    (await api.post('/billing/subscriptions', { productId }));
  await api.post(`/billing/subscriptions/${id}/cancel`);
  return `/subscriptions/${id}`;
}

export const screenCases: ScreenCase[] = [
  { name: 'subscriptions', account: 'client', emptyAccount: 'newClient', path: '/subscriptions' },
  { name: 'subscription', account: 'client', path: getOwnPath('/subscriptions/') },
  {
    name: 'subscription-cancel',
    account: 'client',
    path: getOwnPath('/subscriptions/'),
    prepare: (page, t) => page.getByRole('button', { name: t('billing.cancel.action') }).click(),
  },
  {
    name: 'subscription-method',
    account: 'client',
    path: getOwnPath('/subscription-method?subscriptionId='),
  },
  { name: 'subscription-overdue', account: 'overdueClient', path: getOwnPath('/subscriptions/') },
  {
    name: 'subscription-pay-now',
    account: 'overdueClient',
    path: getOwnPath('/pay-subscription?subscriptionId='),
  },
  { name: 'subscription-cancelling', account: 'client', path: createCancellingSubscription },
  {
    name: 'dev-panel',
    account: 'client',
    path: '/subscriptions',
    async prepare(page) {
      await page.addInitScript("localStorage.removeItem('isDevPanelHidden')");
      await page.reload();
      await page.getByRole('button', { name: 'Developer tools' }).click();
      await page.getByRole('radio', { name: 'By test card' }).click();
      await page.getByRole('button', { name: 'Read the outbox' }).click();
    },
  },
  { name: 'subscription-coach', account: 'coach', path: getCoachPath('/subscriptions/') },
  {
    name: 'subscription-pause',
    account: 'coach',
    path: getCoachPath('/pause-subscription?subscriptionId='),
  },
  {
    name: 'subscription-end',
    account: 'coach',
    path: getCoachPath('/subscriptions/'),
    prepare: (page, t) => page.getByRole('button', { name: t('billing.end.action') }).click(),
  },
];
