import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BOOKING_APPEARANCES } from '@/components/booking/BookingBadge';
import { WaitlistTerms } from '@/components/booking/WaitlistOffer';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { ClassDetails } from '@/hooks/booking/useClassQuery';
import { hasPassed } from '@/utils/instants';

/** Where the client stands with this class. Renders nothing when it is simply open for booking. */
export function ClassStatus({ event, now }: { event: ClassDetails; now: Date }) {
  const { t } = useTranslation();
  const { myBookingStatus, myEntitlementId, myWaitlistPosition: position } = event;

  if (event.status === 'cancelled') {
    return (
      <Notice
        tone="warning"
        title={t('booking.detail.classCancelled')}
        message={t('booking.detail.creditsReturned')}
      />
    );
  }
  if (myBookingStatus) {
    const isComplimentary = myEntitlementId === null;
    return (
      <RowGroup>
        <ListRow
          {...BOOKING_APPEARANCES[myBookingStatus]}
          title={t(`booking.detail.myStatus.${myBookingStatus}`)}
          subtitle={isComplimentary ? t('booking.bookings.complimentary') : event.myEntitlementName}
          onPress={myEntitlementId ? () => router.push(`/credits/${myEntitlementId}`) : undefined}
        />
      </RowGroup>
    );
  }
  if (hasPassed(event.startAt, now)) {
    const hasEnded = hasPassed(event.endAt, now);
    return (
      <Notice
        icon="clock"
        message={t(hasEnded ? 'booking.detail.ended' : 'booking.detail.started')}
      />
    );
  }
  if (position === null) return null;
  return <WaitlistTerms event={event} title={t('booking.waitlist.position', { position })} />;
}
