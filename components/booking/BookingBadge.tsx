import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { BookingStatus } from '@/services/api/generated';

export const BOOKING_APPEARANCES = {
  booked: { tone: 'success', icon: 'check' },
  attended: { tone: 'success', icon: 'check' },
  no_show: { tone: 'warning', icon: 'user-x' },
  cancelled: { tone: 'neutral', icon: 'x' },
} as const;

export function BookingBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`booking.status.${status}`)} {...BOOKING_APPEARANCES[status]} />;
}

export function WaitlistBadge({ position }: { position: number }) {
  const { t } = useTranslation();
  return <StatusBadge tone="info" label={t('booking.status.waiting', { position })} />;
}
