import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Attendance } from '@/hooks/planning/useAttendance';
import { useIsOffline } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useCancelBookingMutation,
  type EventResponse,
  type RosterEntry,
} from '@/services/api/generated';

type Props = {
  entry: RosterEntry;
  event: EventResponse;
  hasStarted: boolean;
  isOpen: boolean;
  onClose: () => void;
  onSetAttendance: (status: Attendance) => void;
};

export function RosterEntrySheet(props: Props) {
  const { t } = useTranslation();
  const { entry, isOpen, onClose } = props;
  return (
    <Sheet
      title={entry.name}
      subtitle={entry.productName ?? t('planning.roster.complimentary')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <EntryActions key={entry.bookingId} {...props} />
    </Sheet>
  );
}

function EntryActions({ entry, event, hasStarted, onClose, onSetAttendance }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [cancelBooking] = useCancelBookingMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const [refundCredit, setRefundCredit] = useState(true);
  const { status, bookingId, holdsCredit } = entry;
  const isLive = status !== 'cancelled';

  const [releaseBooking, isReleasing] = useWriteAction(async () => {
    await cancelBooking({ bookingId, request: { refundCredit } }).unwrap();
    showToast(t(isLive ? 'planning.booking.cancelled' : 'planning.booking.refunded'));
    onClose();
  });

  function markAttendance(attendance: Attendance) {
    onClose();
    onSetAttendance(attendance);
  }

  function openClient() {
    onClose();
    router.push(`/client/${entry.clientId}`);
  }

  if (isCancelling) {
    return (
      <>
        {holdsCredit && (
          <>
            <ChoiceCard
              title={t('planning.booking.refund')}
              subtitle={t('planning.booking.refundHint')}
              isSelected={refundCredit}
              onPress={() => setRefundCredit(true)}
            />
            <ChoiceCard
              title={t('planning.booking.forfeit')}
              subtitle={t('planning.booking.forfeitHint')}
              isSelected={!refundCredit}
              onPress={() => setRefundCredit(false)}
            />
          </>
        )}
        <Notice
          message={t(
            event.waitlistCount > 0 && !hasStarted
              ? 'planning.booking.spotToWaitlist'
              : 'planning.booking.spotFreed',
          )}
        />
        <WriteButton
          variant="danger"
          label={t('planning.booking.cancel')}
          onPress={releaseBooking}
        />
        <Button variant="secondary" label={t('planning.booking.keep')} onPress={onClose} />
      </>
    );
  }
  return (
    <RowGroup>
      {isLive && status !== 'attended' && (
        <ListRow
          icon="check"
          tone="success"
          title={t('planning.roster.checkIn')}
          isDisabled={isOffline}
          onPress={() => markAttendance('attended')}
        />
      )}
      {isLive && status !== 'no_show' && (
        <ListRow
          icon="user-x"
          tone="warning"
          title={t('planning.roster.markNoShow')}
          subtitle={hasStarted ? undefined : t('planning.errors.not_started')}
          isDisabled={isOffline || !hasStarted}
          onPress={() => markAttendance('no_show')}
        />
      )}
      {isLive && status !== 'booked' && (
        <ListRow
          icon="rotate-ccw"
          title={t('planning.roster.resetAttendance')}
          isDisabled={isOffline}
          onPress={() => markAttendance('booked')}
        />
      )}
      <ListRow icon="user" title={t('planning.roster.openClient')} onPress={openClient} />
      {isLive && (
        <ListRow
          icon="x-circle"
          tone="danger"
          title={t('planning.booking.cancel')}
          isDisabled={isOffline}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {!isLive && holdsCredit && (
        <ListRow
          icon="rotate-ccw"
          title={t('planning.booking.refund')}
          isDisabled={isOffline || isReleasing}
          onPress={releaseBooking}
        />
      )}
    </RowGroup>
  );
}
