import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import type { SubscriptionDetailResponse } from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';

/** Explains a payment that is unresolved, if there is one. */
export function SubscriptionNotice({ subscription }: { subscription: SubscriptionDetailResponse }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useBillingFormatters();
  const { describeFailure } = usePaymentTexts();
  const { amountOwedCents, nextRetryOn, expiresOn, timeline } = subscription;
  const statuses = timeline.map((entry) => entry.status);

  if (statuses.includes('unknown')) {
    const title = t('billing.notice.unknownTitle');
    return <Notice tone="warning" title={title} message={t('billing.notice.unknown')} />;
  }
  if (subscription.status === 'pending') return <Notice message={t('billing.notice.firstDebit')} />;
  if (amountOwedCents === 0) return null;

  const consequence = hasEnded(subscription)
    ? t('billing.notice.owedAfterEnd', { amount: formatMoney(amountOwedCents) })
    : t('billing.notice.overdue');
  if (!statuses.includes('overdue')) {
    const title = t('billing.notice.retryPendingTitle');
    return <Notice tone="warning" title={title} message={consequence} />;
  }
  const sentences = [
    describeFailure(subscription.failureReason),
    consequence,
    nextRetryOn && t('billing.notice.nextRetry', { date: formatDay(nextRetryOn) }),
    expiresOn && t('billing.notice.expires', { date: formatDay(expiresOn) }),
  ];
  return (
    <Notice
      tone="danger"
      title={t('billing.notice.overdueTitle')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
