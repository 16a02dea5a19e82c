import { addDays } from '@/utils/days';
import type { ApiClient } from '../../support/apiServer';
import { createBuyer, SUBSCRIPTION } from '../isolatedAccounts';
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

async function createCancellingSubscriber(api: ApiClient): Promise<string> {
  const { client } = await createBuyer(api, SUBSCRIPTION);
  await client.api.post(`/billing/subscriptions/${await findOwnSubscriptionId(client.api)}/cancel`);
  return client.email;
}

async function createEndedSubscriber(api: ApiClient): Promise<string> {
  const { coach, client } = await createBuyer(api, SUBSCRIPTION);
  const [purchase] = (await client.api.get('/me/purchases')).items;
  await coach.api.post(`/purchases/${purchase.id}/refund`, {
    reason: 'Moved away',
    endsSubscription: true,
  });
  return client.email;
}

async function createPausedSubscriber(api: ApiClient): Promise<string> {
  const { client } = await createBuyer(api, SUBSCRIPTION);
  const path = `/billing/subscriptions/${await findOwnSubscriptionId(client.api)}`;
  const { today } = await client.api.get(path);
  await client.api.post(`${path}/pauses`, { firstDay: today, lastDay: addDays(today, 13) });
  return client.email;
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
  {
    name: 'subscription-overdue',
    account: 'overdueClient',
    path: getOwnPath('/subscriptions/'),
    isStatic: true,
  },
  {
    name: 'subscription-pay-now',
    account: 'overdueClient',
    path: getOwnPath('/pay-subscription?subscriptionId='),
  },
  {
    name: 'subscription-cancelling',
    account: createCancellingSubscriber,
    path: getOwnPath('/subscriptions/'),
    isStatic: true,
  },
  {
    name: 'subscription-paused',
    account: createPausedSubscriber,
    path: getOwnPath('/subscriptions/'),
    isStatic: true,
  },
  {
    name: 'subscription-ended',
    account: createEndedSubscriber,
    path: getOwnPath('/subscriptions/'),
    isStatic: true,
  },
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
  {
    name: 'subscription-coach',
    account: 'coach',
    path: getCoachPath('/subscriptions/'),
    isStatic: true,
  },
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
