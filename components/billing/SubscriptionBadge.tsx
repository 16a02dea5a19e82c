import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Tone } from '@/components/ui/tones';
import type { SubscriptionResponse, SubscriptionStatus } from '@/services/api/generated';
import { findRunningPause } from '@/utils/subscriptions';

const STATUS_TONES: Record<SubscriptionStatus | 'paused', Tone> = {
  pending: 'info',
  active: 'success',
  paused: 'info',
  past_due: 'danger',
  cancelling: 'warning',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function SubscriptionBadge({ subscription }: { subscription: SubscriptionResponse }) {
  const { t } = useTranslation();
  const isPaused = subscription.status === 'active' && findRunningPause(subscription);
  const status = isPaused ? 'paused' : subscription.status;
  return <StatusBadge label={t(`billing.status.${status}`)} tone={STATUS_TONES[status]} />;
}
