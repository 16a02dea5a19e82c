import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { BookingListItem } from '@/services/api/generated';
import { BookingBadge } from './BookingBadge';
import { DateTile } from './DateTile';

type Props = { booking: BookingListItem; showsProduct?: boolean };

/** A row for a RowGroup or a GroupedRow. It opens the class. */
export function BookingRow({ booking, showsProduct = true }: Props) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const details = [
    `${formatRelativeDay(booking.startAt, 'short')}, ${formatTime(booking.startAt)}`,
    showsProduct && (booking.entitlementName ?? t('booking.bookings.complimentary')),
    booking.status === 'booked' &&
      booking.bookedBy !== booking.clientId &&
      t('booking.bookings.byStudio'),
    booking.eventStatus === 'cancelled' && t('booking.bookings.classCancelled'),
    booking.status === 'cancelled' && booking.holdsCredit && t('booking.bookings.creditKept'),
  ];
  return (
    <ListRow
      leading={<DateTile startAt={booking.startAt} color={booking.categoryColor} />}
      title={booking.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={booking.status === 'booked' ? undefined : <BookingBadge status={booking.status} />}
      onPress={() => router.push(`/classes/${booking.eventId}`)}
    />
  );
}
