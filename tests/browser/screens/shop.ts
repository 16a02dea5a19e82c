import type { Page } from 'playwright-core';
import type { TFunction } from 'i18next';
import type { ApiClient } from '../../support/apiServer';
import { createBuyer, createClientOfClosedStudio, PACK } from '../isolatedAccounts';
import type { ScreenCase } from '../screenCase';

const DECLINED_CARD = '4000000000000002';
const TIMEOUT_CARD = '4000000000000119';

async function findProduct(api: ApiClient, type: string) {
  const { items } = await api.get('/products');
  return items.find((item: any) => item.type === type && item.priceCents && !item.purchaseBlock);
}

async function findPurchaseId(api: ApiClient, isMatch: (purchase: any) => unknown) {
  return (await api.get('/me/purchases')).items.find(isMatch).id;
}

async function ensureCard(api: ApiClient, number: string) {
  const { items } = await api.get('/billing/methods');
  const card = { kind: 'card', number, expMonth: 8, expYear: 2035, cvc: '123' };
  return (
    items.find(({ last4 }: any) => number.endsWith(last4)) ?? api.post('/billing/methods', card)
  );
}

async function ensureUnknownPurchase(api: ApiClient) {
  const { items } = await api.get('/me/purchases');
  const existingPurchase = items.find(({ isOutcomeUnknown }: any) => isOutcomeUnknown);
  if (existingPurchase) return existingPurchase;
  const { id: productId, priceCents: amountCents } = await findProduct(api, 'single');
  const { id: methodId } = await ensureCard(api, TIMEOUT_CARD);
  return api.post('/billing/charges', { productId, amountCents, methodId });
}

async function ensureDebitPurchase(api: ApiClient) {
  const { items } = await api.get('/me/purchases');
  const existingPurchase = items.find(({ paymentKind }: any) => paymentKind === 'sepa');
  if (existingPurchase) return existingPurchase;
  const { id: productId, priceCents: amountCents } = await findProduct(api, 'pack');
  const mandate = (await api.get('/billing/methods')).items.find(
    ({ kind }: any) => kind === 'sepa',
  );
  return api.post('/billing/charges', { productId, amountCents, methodId: mandate.id });
}

async function createPackBuyer(api: ApiClient) {
  return (await createBuyer(api, PACK)).client.email;
}

async function createWithdrawnBuyer(api: ApiClient) {
  const { client } = await createBuyer(api, PACK);
  await client.api.post(`${await getLatestPurchasePath(client.api)}/withdrawal`);
  return client.email;
}

async function createRefundedBuyer(api: ApiClient) {
  const { coach, client } = await createBuyer(api, PACK);
  const purchasePath = await getLatestPurchasePath(client.api);
  await coach.api.post(`${purchasePath}/refund`, { reason: 'Moved away' });
  return client.email;
}

async function getLatestPurchasePath(api: ApiClient) {
  return `/purchases/${(await api.get('/me/purchases')).items[0].id}`;
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

function createProductPath(prefix: string, type: string) {
  return async (api: ApiClient) => prefix + (await findProduct(api, type)).id;
}

function advanceEditor(stepCount: number) {
  return async (page: Page, t: TFunction) => {
    for (let index = 0; index < stepCount; index++) {
      await clickButton(page, t('common.actions.next'));
      await page.getByText(t('common.step', { step: index + 2, total: 3 })).waitFor();
    }
  };
}

const getPaidResultPath = async (api: ApiClient) =>
  `/payment-result/${await findPurchaseId(api, (row) => row.receiptId && !row.subscriptionId)}`;
const getUnknownResultPath = async (api: ApiClient) =>
  `/payment-result/${(await ensureUnknownPurchase(api)).id}`;
const getOwedPurchasePath = async (api: ApiClient) =>
  `/purchases/${await findPurchaseId(api, (row) => row.amountOwedCents)}`;

export const screenCases: ScreenCase[] = [
  { name: 'shop', account: 'client', emptyAccount: 'newClient', path: '/shop' },
  {
    name: 'shop-closed-studio',
    account: createClientOfClosedStudio,
    path: '/shop',
    isStatic: true,
  },
  {
    name: 'shop-for-class',
    account: 'client',
    path: async (api) => `/shop?eventId=${(await api.get('/events')).items.at(-1).id}`,
    isStatic: true,
  },
  { name: 'product-pack', account: 'client', path: createProductPath('/products/', 'pack') },
  {
    name: 'product-subscription',
    account: 'client',
    path: createProductPath('/products/', 'subscription'),
    isStatic: true,
  },
  {
    name: 'checkout-subscription',
    account: 'client',
    path: createProductPath('/checkout/', 'subscription'),
  },
  {
    name: 'checkout-declined',
    account: 'client',
    async path(api) {
      await ensureCard(api, DECLINED_CARD);
      return `/checkout/${(await findProduct(api, 'pack')).id}`;
    },
    async prepare(page, t) {
      await page.getByRole('radio', { name: /0002/ }).click();
      await clickButton(page, /€/);
      await page.getByText(t('shop.checkout.declined')).waitFor();
    },
  },
  {
    name: 'checkout-no-method-offered',
    account: 'client',
    path: createProductPath('/checkout/', 'pack'),
    responseOverrides: { '/billing/methods': { items: [], offeredKinds: [] } },
    isStatic: true,
  },
  { name: 'result-paid', account: 'client', path: getPaidResultPath },
  {
    name: 'result-debit-pending',
    account: 'client',
    path: async (api) => `/payment-result/${(await ensureDebitPurchase(api)).id}`,
    isStatic: true,
  },
  { name: 'result-unknown', account: 'client', path: getUnknownResultPath, isStatic: true },
  {
    name: 'result-failed-after-timeout',
    account: 'client',
    path: getUnknownResultPath,
    responseOverrides: {
      '/purchases/': {
        status: 'failed',
        isOutcomeUnknown: false,
        isPaymentPending: false,
        failureReason: 'not_received',
      },
    },
    isStatic: true,
  },
  { name: 'purchase-history', account: 'client', emptyAccount: 'newClient', path: '/purchases' },
  {
    name: 'purchase-receipt',
    account: 'client',
    path: async (api) => `/purchases/${await findPurchaseId(api, (row) => row.receiptId)}`,
  },
  {
    name: 'purchase-withdrawal',
    account: createPackBuyer,
    path: getLatestPurchasePath,
    prepare: (page, t) => clickButton(page, t('backOffice.withdrawal.title')),
  },
  {
    name: 'purchase-withdrawn',
    account: createWithdrawnBuyer,
    path: getLatestPurchasePath,
    isStatic: true,
  },
  {
    name: 'purchase-credit-note',
    account: createRefundedBuyer,
    path: getLatestPurchasePath,
    isStatic: true,
  },
  { name: 'purchase-owed', account: 'overdueClient', path: getOwedPurchasePath },
  {
    name: 'purchase-owed-sheet',
    account: 'overdueClient',
    path: getOwedPurchasePath,
    prepare: (page, t) => clickButton(page, t('shop.purchase.payNow')),
  },
  {
    name: 'payment-methods',
    account: 'client',
    emptyAccount: 'newClient',
    path: '/payment-methods',
  },
  {
    name: 'payment-method-actions',
    account: 'client',
    path: '/payment-methods',
    prepare: (page) => clickButton(page, /••••/),
  },
  {
    name: 'payment-method-replacement',
    account: 'overdueClient',
    path: '/payment-methods',
    async prepare(page, t) {
      await clickButton(page, t('shop.methods.pays', { subscriptions: '' }));
      await clickButton(page, t('shop.methods.remove'));
    },
  },
  {
    name: 'add-card',
    account: 'client',
    path: '/add-card',
    prepare: (page, t) => page.getByLabel(t('shop.card.number')).fill('5555555555554444'),
  },
  { name: 'catalogue', account: 'coach', emptyAccount: 'newCoach', path: '/catalogue' },
  {
    name: 'catalogue-product',
    account: 'coach',
    path: createProductPath('/products/', 'pack'),
    isStatic: true,
  },
  { name: 'editor-type', account: 'coach', path: '/product-editor', isStatic: true },
  {
    name: 'editor-terms-pack',
    account: 'coach',
    path: createProductPath('/product-editor?productId=', 'pack'),
    prepare: advanceEditor(1),
  },
  {
    name: 'editor-terms-subscription',
    account: 'coach',
    path: createProductPath('/product-editor?productId=', 'subscription'),
    prepare: advanceEditor(1),
  },
  {
    name: 'editor-rules',
    account: 'coach',
    path: createProductPath('/product-editor?productId=', 'subscription'),
    prepare: advanceEditor(2),
  },
];
