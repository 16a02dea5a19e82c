import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { ListRow } from '@/components/ui/ListRow';
import { useStopStandingBooking } from '@/hooks/booking/useStopStandingBooking';
import { useFormatters } from '@/hooks/useFormatters';
import type { EventResponse, StandingBookingResponse } from '@/services/api/generated';
import { WaitlistBadge } from './BookingBadge';
import { ClassListRow } from './ClassListRow';
import { RowSection } from './RowSection';

type Props = { standingBookings: StandingBookingResponse[]; awaitedEvents: EventResponse[] };

/** What will become a booking by itself: standing bookings and waitlist entries. */
export function PendingBookings({ standingBookings, awaitedEvents }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const stopStandingBooking = useStopStandingBooking();

  return (
    <>
      <RowSection
        title={t('booking.bookings.standing')}
        rows={standingBookings.map(({ id, title, nextEventId, nextStartAt }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={t('booking.standing.slot', {
              weekday: formatDate(nextStartAt, 'weekday'),
              time: formatTime(nextStartAt),
            })}
            onPress={() => router.push(`/classes/${nextEventId}`)}
            control={
              <WriteButton
                size="small"
                variant="secondary"
                label={t('booking.standing.stop')}
                accessibilityLabel={t('booking.standing.stopClass', { title })}
                onPress={() => stopStandingBooking(id)}
              />
            }
          />
        ))}
      />
      <RowSection
        title={t('booking.bookings.waitlist')}
        rows={awaitedEvents.map(({ myWaitlistPosition: position, ...event }) => (
          <ClassListRow
            key={event.id}
            {...event}
            eventId={event.id}
            badge={position !== null && <WaitlistBadge position={position} />}
          />
        ))}
      />
    </>
  );
}
