import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { PurchaseBlockButton } from '@/components/shop/PurchaseBlockButton';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCheckout } from '@/hooks/shop/useCheckout';
import { getErrorCode } from '@/services/api/errors';
import type { ProductResponse } from '@/services/api/generated';
import { CheckoutButton } from './CheckoutButton';
import { OrderSummary } from './OrderSummary';
import { PaymentErrorNotice } from './PaymentErrorNotice';
import { RecentPurchaseNotice } from './RecentPurchaseNotice';

type Props = { header: ReactNode; product: ProductResponse; eventId?: string };

export function CheckoutForm({ header, product, eventId }: Props) {
  const { t } = useTranslation();
  const checkout = useCheckout(product, eventId);
  const { payment } = checkout;
  // This screen's own payment blocks the product too, until the refetch that follows its decline.
  const isOwnPayment = payment.isInProgress || getErrorCode(payment.error) === 'payment_declined';
  const block = isOwnPayment ? null : product.purchaseBlock;

  return (
    <Screen
      header={header}
      footer={
        block ? (
          <PurchaseBlockButton block={block} eventId={eventId} />
        ) : (
          <>
            <PaymentErrorNotice payment={payment} />
            <CheckoutButton checkout={checkout} billingPeriod={product.billingPeriod} />
          </>
        )
      }
    >
      <QueryState query={checkout.quoteQuery}>
        {(quote) => (
          <ScrollBody>
            <OrderSummary product={product} quote={quote} />
            {quote.dueTodayCents > 0 && !block && !payment.isUnconfirmed && (
              <>
                <SectionTitle title={t('shop.checkout.payWith')} />
                <PaymentMethodPicker selection={checkout.selection} />
              </>
            )}
            {!block && !payment.isInProgress && <RecentPurchaseNotice product={product} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
