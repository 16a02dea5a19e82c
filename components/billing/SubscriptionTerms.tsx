import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import type { SubscriptionResponse } from '@/services/api/generated';

export function SubscriptionTerms({ subscription }: { subscription: SubscriptionResponse }) {
  const { t } = useTranslation();
  const { formatDay } = useBillingFormatters();
  const { billingPeriod, credits, weeklyBookingLimit, cancelNoticeDays } = subscription;

  return (
    <Card className="gap-2">
      {(credits !== null || weeklyBookingLimit === null) && (
        <DetailRow
          label={t('billing.terms.classes')}
          value={
            credits === null
              ? t('billing.terms.unlimited')
              : t(`billing.terms.${billingPeriod}`, { count: credits })
          }
        />
      )}
      {weeklyBookingLimit !== null && (
        <DetailRow
          label={t('billing.terms.weeklyLimit')}
          value={t('billing.terms.week', { count: weeklyBookingLimit })}
        />
      )}
      <DetailRow label={t('billing.terms.started')} value={formatDay(subscription.startDate)} />
      {subscription.isInCommitment && (
        <DetailRow
          label={t('billing.terms.commitment')}
          value={formatDay(subscription.commitmentEndsAt)}
        />
      )}
      {cancelNoticeDays > 0 && (
        <DetailRow
          label={t('billing.terms.notice')}
          value={t('billing.days', { count: cancelNoticeDays })}
        />
      )}
    </Card>
  );
}
