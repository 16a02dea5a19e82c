import type {
  CardMethodRequest,
  PaymentMethodResponse,
  PurchaseResponse,
  SepaMethodRequest,
  SubscriptionDetailResponse,
} from '@/services/api/generated';

export type MethodInput = CardMethodRequest | SepaMethodRequest;

/**
 * Every call rejects with an ApiError. A decline has the code `payment_declined` and a `reason`.
 * A processor timeout resolves, with a pending purchase. `methodId` is null for a free product.
 */
export interface BillingGateway {
  addMethod(input: MethodInput, options: AddMethodOptions): Promise<PaymentMethodResponse>;
  charge(
    methodId: string | null,
    amountCents: number,
    options: { productId: string; idempotencyKey: string },
  ): Promise<PurchaseResponse>;
  startSubscription(
    productId: string,
    methodId: string | null,
    options: { amountCents: number; idempotencyKey: string },
  ): Promise<SubscriptionDetailResponse>;
  cancelSubscription(id: string): Promise<SubscriptionDetailResponse>;
  changeMethod(id: string, methodId: string): Promise<SubscriptionDetailResponse>;
  payAmountOwed(
    purchaseId: string,
    methodId: string,
    options: { idempotencyKey: string },
  ): Promise<PurchaseResponse>;
}

type AddMethodOptions = { studioId: string; idempotencyKey?: string };
