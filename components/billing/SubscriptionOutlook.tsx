import { Trans, useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import type { SubscriptionResponse } from '@/services/api/generated';
import { findRunningPause, hasEnded } from '@/utils/subscriptions';

function selectOutlook(subscription: SubscriptionResponse) {
  const { amountOwedCents, endsOn, nextBillingDate, priceCents } = subscription;
  const runningPause = findRunningPause(subscription);
  if (amountOwedCents > 0) return { key: 'owed', day: nextBillingDate } as const;
  if (endsOn) return { key: hasEnded(subscription) ? 'ended' : 'ends', day: endsOn } as const;
  if (runningPause) return { key: 'paused', day: runningPause.lastDay } as const;
  return { key: priceCents > 0 ? 'nextPayment' : 'renews', day: nextBillingDate } as const;
}

type Props = { subscription: SubscriptionResponse; remainingPaymentCount?: number | null };

/** One line on what happens next. */
export function SubscriptionOutlook({ subscription, remainingPaymentCount: count }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useBillingFormatters();
  const { key, day } = selectOutlook(subscription);
  // No-break spaces keep the date on one line.
  const date = formatDay(day).replaceAll(' ', '\u00a0');
  const showsPayments = key === 'ends' && subscription.priceCents > 0 && typeof count === 'number';

  return (
    <AppText className="flex-1">
      <Trans
        i18nKey={`billing.summary.${key}`}
        values={{ date, amount: formatMoney(subscription.amountOwedCents) }}
        components={{ b: <AppText weight="bold" /> }}
      />
      {showsPayments &&
        ` ${count > 0 ? t('billing.summary.paymentsRemain', { count }) : t('billing.summary.noPaymentRemains')}`}
    </AppText>
  );
}
