import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStopStandingBooking } from '@/hooks/booking/useStopStandingBooking';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useStartStandingBookingMutation,
  type EventResponse,
  type StandingAttemptResponse,
} from '@/services/api/generated';

type Props = { event: EventResponse; intervalWeeks: number; standingBookingId: string | null };

export function StandingBookingSwitch({ event, intervalWeeks, standingBookingId }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [startStandingBooking] = useStartStandingBookingMutation();
  const stopStandingBooking = useStopStandingBooking();
  const [missedAttempts, setMissedAttempts] = useState<StandingAttemptResponse[]>([]);
  const title = t('booking.standing.weekly', { count: intervalWeeks });

  const [toggleStandingBooking, isBusy] = useWriteAction(async () => {
    setMissedAttempts([]);
    if (standingBookingId) return stopStandingBooking(standingBookingId);
    const isConfirmed = await confirm({
      title,
      message: t('booking.standing.confirmMessage'),
      confirmLabel: t('booking.standing.confirm'),
    });
    if (!isConfirmed) return;
    const standingBookingRequest = { eventId: event.id };
    const { attempts } = await startStandingBooking({ standingBookingRequest }).unwrap();
    setMissedAttempts(attempts.filter(({ outcome }) => outcome !== 'booked'));
    showToast(t('booking.standing.started'));
  });

  const isActive = standingBookingId !== null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title={title}
          subtitle={t('booking.standing.slot', {
            weekday: formatDate(event.startAt, 'weekday'),
            time: formatTime(event.startAt),
          })}
          value={isActive}
          isDisabled={isOffline || isBusy}
          onChange={toggleStandingBooking}
        />
      </RowGroup>
      {missedAttempts.map(({ eventId, startAt, unusableReason }) => (
        <Notice
          key={eventId}
          tone="warning"
          title={t('booking.standing.notBooked', { day: formatDate(startAt, 'full') })}
          message={t(
            unusableReason ? `booking.errors.${unusableReason}` : 'booking.standing.waitlisted',
          )}
        />
      ))}
    </>
  );
}
