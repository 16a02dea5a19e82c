import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useClassTimes } from '@/hooks/booking/useClassTimes';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import {
  useJoinWaitlistMutation,
  type BookingOptionsResponse,
  type EventResponse,
} from '@/services/api/generated';
import { hasPassed } from '@/utils/instants';
import { UnusableNotice } from './UnusableNotice';

/** A position in line, and what happens when a spot comes free. */
export function WaitlistTerms({ event, title }: { event: EventResponse; title: string }) {
  const { t } = useTranslation();
  const { formatDeadline } = useClassTimes();
  const terms = hasPassed(event.cancelDeadline, useNow())
    ? t('booking.waitlist.firstToBook')
    : t('booking.waitlist.automatic', { deadline: formatDeadline(event) });
  return (
    <RowGroup>
      <ListRow icon="clock" tone="info" title={title} subtitle={terms} />
    </RowGroup>
  );
}

type Props = { event: EventResponse; options: BookingOptionsResponse; onClose: () => void };

export function WaitlistOffer({ event, options, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const nextPosition = event.myWaitlistPosition ?? event.waitlistCount + 1;

  async function joinLine() {
    const { myWaitlistPosition } = await joinWaitlist({ eventId: event.id }).unwrap();
    showToast(t('booking.waitlist.position', { position: myWaitlistPosition }));
    onClose();
  }

  return (
    <>
      <WaitlistTerms
        event={event}
        title={t('booking.waitlist.nextPosition', { position: nextPosition })}
      />
      <UnusableNotice
        options={options}
        categoryName={event.categoryName}
        title={t('booking.waitlist.needsCredit')}
      />
      <WriteButton label={t('booking.waitlist.join')} onPress={joinLine} />
    </>
  );
}
