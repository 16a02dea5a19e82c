import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import type { ClassDetails } from '@/hooks/booking/useClassQuery';
import { useEntitlementTexts } from '@/hooks/booking/useEntitlementTexts';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import {
  useCancelBookingMutation,
  useGetBookingOptionsQuery,
  useLeaveWaitlistMutation,
} from '@/services/api/generated';
import { hasPassed } from '@/utils/instants';
import { goToTab } from '@/utils/tabNavigation';

type Props = { event: ClassDetails; isUpcoming: boolean; now: Date; onBook: () => void };

/** The footer of Class Detail. */
export function ClassAction({ event, isUpcoming, now, onBook }: Props) {
  const { t } = useTranslation();
  if (!isUpcoming) {
    return <Button label={t('booking.actions.findClass')} onPress={() => goToTab('/schedule')} />;
  }
  if (event.myBookingId)
    return <CancelButton event={event} bookingId={event.myBookingId} now={now} />;
  const isWaiting = event.myWaitlistPosition !== null;
  if (event.spotsLeft === 0 && !isWaiting) {
    return <WriteButton label={t('booking.waitlist.join')} onPress={onBook} />;
  }
  return (
    <>
      {event.spotsLeft > 0 && <BookButton eventId={event.id} onPress={onBook} />}
      {isWaiting && <LeaveWaitlistButton eventId={event.id} />}
    </>
  );
}

function BookButton({ eventId, onPress }: { eventId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatBalance } = useEntitlementTexts();
  const options = useGetBookingOptionsQuery({ eventId }).currentData;
  const entitlement = options?.entitlements.find(({ id }) => id === options.defaultEntitlementId);
  return (
    <WriteButton
      label={t('booking.actions.book')}
      hint={entitlement && `${entitlement.name} · ${formatBalance(entitlement)}`}
      onPress={onPress}
    />
  );
}

type CancelButtonProps = { event: ClassDetails; bookingId: string; now: Date };

function CancelButton({ event, bookingId, now }: CancelButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [cancelBooking] = useCancelBookingMutation();
  const isTooLate = hasPassed(event.cancelDeadline, now);

  async function confirmAndCancel() {
    const messageKey = event.myEntitlementId ? 'messageWithCredit' : 'message';
    const isConfirmed = await confirm({
      title: t('booking.cancel.title'),
      message: t(`booking.cancel.${messageKey}`, { title: event.title }),
      confirmLabel: t('booking.cancel.action'),
      cancelLabel: t('booking.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelBooking({ bookingId, request: {} }).unwrap();
    showToast(t('booking.cancel.done'));
  }

  return (
    <WriteButton
      variant="secondary"
      label={t('booking.cancel.action')}
      isDisabled={isTooLate}
      hint={isTooLate ? t('booking.errors.cutoff_passed') : undefined}
      onPress={confirmAndCancel}
    />
  );
}

function LeaveWaitlistButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [leaveWaitlist] = useLeaveWaitlistMutation();

  async function confirmAndLeave() {
    const isConfirmed = await confirm({
      title: t('booking.waitlist.leaveTitle'),
      message: t('booking.waitlist.leaveMessage'),
      confirmLabel: t('booking.waitlist.leave'),
      cancelLabel: t('booking.waitlist.stay'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveWaitlist({ eventId }).unwrap();
    showToast(t('booking.waitlist.left'));
  }

  return (
    <WriteButton
      variant="secondary"
      label={t('booking.waitlist.leave')}
      onPress={confirmAndLeave}
    />
  );
}
