import { useTranslation } from 'react-i18next';
import type { BookingListItem } from '@/services/api/generated';
import { BookingBadge } from './BookingBadge';
import { ClassListRow } from './ClassListRow';

type Props = { booking: BookingListItem; showsProduct?: boolean };

export function BookingRow({ booking, showsProduct = true }: Props) {
  const { t } = useTranslation();
  const { status } = booking;
  const notes = [
    booking.eventStatus === 'cancelled' && t('booking.bookings.classCancelled'),
    status === 'cancelled' && booking.holdsCredit && t('booking.bookings.creditKept'),
    status === 'booked' && booking.bookedBy !== booking.clientId && t('booking.bookings.byStudio'),
    showsProduct && (booking.entitlementName ?? t('booking.bookings.complimentary')),
  ];
  return (
    <ClassListRow
      {...booking}
      note={notes.filter(Boolean).join(' · ')}
      badge={status !== 'booked' && <BookingBadge status={status} />}
    />
  );
}
