import { router, useNavigation } from 'expo-router';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useGetCheckoutQuoteQuery, type ProductResponse } from '@/services/api/generated';
import { useMethodSelection } from './useMethodSelection';
import { usePaymentRequest } from './usePaymentRequest';

/** `eventId` names the class that the client wants to book afterwards. */
export function useCheckout(product: ProductResponse, eventId?: string) {
  const gateway = useBillingGateway();
  const navigation = useNavigation();
  const productId = product.id;
  const quoteQuery = useGetCheckoutQuoteQuery({ productId });
  const selection = useMethodSelection();
  const payment = usePaymentRequest();
  const amountCents = quoteQuery.currentData?.dueTodayCents ?? product.priceCents;
  const method = amountCents > 0 ? selection.method : undefined;

  async function createPurchase(idempotencyKey: string) {
    const methodId = method?.id ?? null;
    if (product.type === 'subscription') {
      const options = { amountCents, idempotencyKey };
      return (await gateway.startSubscription(productId, methodId, options)).latestPurchaseId;
    }
    return (await gateway.charge(methodId, amountCents, { productId, idempotencyKey })).id;
  }

  function confirmPurchase() {
    return payment.submitPayment(async (idempotencyKey) => {
      const purchaseId = await createPurchase(idempotencyKey);
      if (!navigation.isFocused()) return;
      router.replace({ pathname: `/payment-result/${purchaseId}`, params: { eventId } });
    });
  }

  return { quoteQuery, selection, payment, amountCents, method, confirmPurchase };
}

export type Checkout = ReturnType<typeof useCheckout>;
