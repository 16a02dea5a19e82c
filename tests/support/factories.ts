/** Builds data through the public API. The last argument overrides request fields. */
import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiServer';
import { getApiUrl } from './testServer';

export const PASSWORD = 'correct horse battery';

export async function createAccount(fields: object) {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await createApiClient(getApiUrl()).post('/auth/signup', {
    email,
    password: PASSWORD,
    phone: '+33 6 12 34 56 78',
    ...fields,
  });
  return { token, user, api: createApiClient(getApiUrl(), token) };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function createCoach(overrides = {}) {
  const account = await createAccount({
    role: 'coach',
    name: 'Léa Martin',
    studioName: 'Studio Alma',
    timezone: 'Europe/Paris',
    ...overrides,
  });
  return { ...account, studio: (await account.api.get('/studios')).items[0] };
}

export type Coach = Awaited<ReturnType<typeof createCoach>>;

export async function createClient(coach: Coach, overrides = {}) {
  const account = await createAccount({ role: 'client', name: 'Camille Roux', ...overrides });
  await account.api.post('/studios/join', { joinCode: coach.studio.joinCode });
  return account;
}

export function createCategory(coach: Coach, overrides = {}) {
  return coach.api.post('/categories', { name: 'Yoga', color: '#2F9E77', ...overrides });
}

/** By default the class starts today at 18:30. */
export async function createEvent(coach: Coach, overrides = {}) {
  const category = (await coach.api.get('/categories')).items[0] ?? (await createCategory(coach));
  return coach.api.post('/events', {
    categoryId: category.id,
    title: 'Vinyasa Flow',
    location: 'Main room',
    startAt: '2027-01-11T17:30:00Z',
    durationMin: 60,
    capacity: 10,
    cutoffHours: 2,
    ...overrides,
  });
}

export function createProduct(coach: Coach, overrides = {}) {
  return coach.api.post('/products', {
    type: 'pack',
    name: '5-class pack',
    priceCents: 7500,
    credits: 5,
    validityDays: 60,
    status: 'published',
    ...overrides,
  });
}

export function createSubscriptionProduct(coach: Coach, overrides = {}) {
  return createProduct(coach, {
    type: 'subscription',
    name: 'Unlimited',
    priceCents: 8900,
    credits: null,
    validityDays: null,
    billingPeriod: 'month',
    ...overrides,
  });
}

export function addCard(client: Account, number = '4242424242424242') {
  return client.api.post('/billing/methods', {
    kind: 'card',
    number,
    expMonth: 12,
    expYear: 2035,
    cvc: '123',
  });
}

export async function buyProduct(client: Account, product: { id: string; priceCents: number }) {
  const card = await addCard(client);
  return client.api.post('/billing/charges', {
    productId: product.id,
    methodId: card.id,
    amountCents: product.priceCents,
  });
}
