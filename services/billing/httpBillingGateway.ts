import type { FetchArgs } from '@reduxjs/toolkit/query';
import type { PurchaseRequest, SubscriptionRequest } from '@/services/api/generated';
import type { BillingGateway } from './BillingGateway';

/** Sends an authenticated request. Unlike a mutation, it keeps the body out of the store. */
export type RequestSender = <Body>(request: FetchArgs) => Promise<Body>;

export function createHttpBillingGateway(sendRequest: RequestSender): BillingGateway {
  const sendPost = <Body>(request: FetchArgs, idempotencyKey?: string) =>
    sendRequest<Body>({
      ...request,
      method: 'POST',
      headers: { 'Idempotency-Key': idempotencyKey },
    });
  const getSubscriptionUrl = (id: string) => `/billing/subscriptions/${encodeURIComponent(id)}`;

  return {
    addMethod: (input, { studioId, idempotencyKey }) =>
      sendPost({ url: '/billing/methods', params: { studioId }, body: input }, idempotencyKey),
    charge(methodId, amountCents, { productId, idempotencyKey }) {
      const body: PurchaseRequest = { productId, methodId, amountCents };
      return sendPost({ url: '/billing/charges', body }, idempotencyKey);
    },
    startSubscription(productId, methodId, { amountCents, idempotencyKey }) {
      const body: SubscriptionRequest = { productId, methodId, amountCents };
      return sendPost({ url: '/billing/subscriptions', body }, idempotencyKey);
    },
    cancelSubscription: (id) => sendPost({ url: `${getSubscriptionUrl(id)}/cancel` }),
    changeMethod: (id, methodId) =>
      sendRequest({ url: `${getSubscriptionUrl(id)}/method`, method: 'PUT', body: { methodId } }),
    payAmountOwed(purchaseId, methodId, { idempotencyKey }) {
      const url = `/billing/purchases/${encodeURIComponent(purchaseId)}/pay`;
      return sendPost({ url, body: { methodId } }, idempotencyKey);
    },
  };
}
