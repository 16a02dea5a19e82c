import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseResponse } from '@/services/api/generated';

/** The validity and the payment method of a purchase. */
export function PaymentDetailRows({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describePayment } = usePaymentTexts();
  const { status, validUntil, subscriptionId } = purchase;
  return (
    <>
      {validUntil && status !== 'refunded' && (
        <DetailRow
          label={t(subscriptionId ? 'shop.purchase.periodEnd' : 'shop.purchase.validUntil')}
          value={formatDate(validUntil, 'long')}
        />
      )}
      {purchase.amountCents > 0 && (
        <DetailRow
          label={t(status === 'paid' ? 'shop.purchase.paidWith' : 'shop.purchase.method')}
          value={describePayment(purchase)}
        />
      )}
    </>
  );
}
