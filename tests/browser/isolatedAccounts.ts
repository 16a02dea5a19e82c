/** Accounts in a studio of their own, for cases that would change what other cases show. */
import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '@/dev/testAccounts';
import { createApiClient, type ApiClient } from '../support/apiServer';

const CARD = { kind: 'card', number: '4242424242424242', expMonth: 8, expYear: 2035, cvc: '123' };

export const PACK = {
  type: 'pack',
  name: '10-class pack',
  priceCents: 13000,
  credits: 10,
  validityDays: 90,
};

export const SUBSCRIPTION = {
  type: 'subscription',
  name: 'Unlimited',
  priceCents: 8900,
  billingPeriod: 'month',
  minCommitmentPeriods: 3,
  cancelNoticeDays: 7,
  allowsClientPause: true,
};

async function signUp(api: ApiClient, fields: object) {
  const email = `${randomUUID()}@example.com`;
  const { token } = await api.post('/auth/signup', { email, password: TEST_PASSWORD, ...fields });
  return { email, api: createApiClient(api.baseUrl, token) };
}

/** Creates a studio that sells `productFields`, and a client who has just bought it by card. */
export async function createBuyer(api: ApiClient, productFields: object) {
  const coach = await signUp(api, {
    role: 'coach',
    name: 'Nora Weber',
    studioName: 'Studio Nord',
    timezone: 'Europe/Paris',
  });
  const [{ joinCode }] = (await coach.api.get('/studios')).items;
  const product = await coach.api.post('/products', { ...productFields, status: 'published' });
  const client = await signUp(api, { role: 'client', name: 'Mia Laurent' });
  await client.api.post('/studios/join', { joinCode });
  await client.api.post('/billing/methods', CARD);
  const purchase = await client.api.post(
    product.type === 'subscription' ? '/billing/subscriptions' : '/billing/charges',
    { productId: product.id, amountCents: product.priceCents },
  );
  return { coach, client, purchase };
}

export async function createClientOfClosedStudio(api: ApiClient) {
  const { coach, client } = await createBuyer(api, PACK);
  await coach.api.delete('/me');
  return client.email;
}
