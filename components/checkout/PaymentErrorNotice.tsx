import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { PaymentRequest } from '@/hooks/shop/usePaymentRequest';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { isApiError } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/errorMessages';

export function PaymentErrorNotice({ payment }: { payment: PaymentRequest }) {
  const { t } = useTranslation();
  const { describeFailure } = usePaymentTexts();
  const { error } = payment;

  if (!error) return null;
  if (payment.isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={t('shop.result.unknown.title')}
        message={t('shop.checkout.unconfirmed')}
      />
    );
  }
  if (isApiError(error) && error.code === 'payment_declined') {
    return (
      <Notice
        tone="danger"
        title={t('shop.checkout.declined')}
        message={`${describeFailure(error.reason)} ${t('shop.checkout.notCharged')}`}
      />
    );
  }
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}
