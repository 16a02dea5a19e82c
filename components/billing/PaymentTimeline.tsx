import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import type {
  SubscriptionDetailResponse,
  TimelineEntry,
  TimelineStatus,
} from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';
import { TimelineStep, type Step } from './TimelineStep';

const STATUS_MARKERS: Record<TimelineStatus, Step['marker']> = {
  paid: 'done',
  pending: 'waiting',
  unknown: 'waiting',
  overdue: 'problem',
  failed: 'closed',
  refunded: 'closed',
  upcoming: 'future',
};

function getEntryKey(entry: TimelineEntry, subscription: SubscriptionDetailResponse) {
  const upcomingEntries = subscription.timeline.filter(({ status }) => status === 'upcoming');
  const index = upcomingEntries.indexOf(entry);
  if (index < 0) return entry.status;
  if (index + 1 === subscription.remainingPaymentCount) return 'last';
  return index === 0 ? 'next' : 'upcoming';
}

export function PaymentTimeline({ subscription }: { subscription: SubscriptionDetailResponse }) {
  const { t } = useTranslation();
  const { formatDay, formatDayRange, formatMoney } = useBillingFormatters();

  const paymentSteps = subscription.timeline.map((entry): Step => {
    const { dueOn, purchaseId } = entry;
    return {
      day: dueOn,
      title: t(`billing.timeline.${getEntryKey(entry, subscription)}`),
      subtitle: formatDay(dueOn),
      amount: formatMoney(entry.amountCents),
      marker: STATUS_MARKERS[entry.status],
      onPress: purchaseId ? () => router.push(`/purchases/${purchaseId}`) : undefined,
    };
  });
  const pauseSteps = subscription.pauses.map((pause): Step => ({
    day: pause.firstDay,
    title: t('billing.timeline.pause'),
    subtitle: formatDayRange(pause),
    marker: pause.hasStarted ? 'waiting' : 'future',
  }));
  const steps = [...paymentSteps, ...pauseSteps].sort(
    (first, second) => Date.parse(first.day) - Date.parse(second.day),
  );
  if (subscription.endsOn) {
    const isEnded = hasEnded(subscription);
    steps.push({
      day: subscription.endsOn,
      title: t(isEnded ? 'billing.timeline.ended' : 'billing.timeline.ends'),
      subtitle: formatDay(subscription.endsOn),
      marker: isEnded ? 'closed' : 'future',
    });
  }

  return (
    <Card className="pb-2.5">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
