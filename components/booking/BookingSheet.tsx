import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useClassTimes } from '@/hooks/booking/useClassTimes';
import { useGetBookingOptionsQuery, type EventResponse } from '@/services/api/generated';
import { ProductPicker } from './ProductPicker';
import { WaitlistOffer } from './WaitlistOffer';

type Props = { event: EventResponse; isOpen: boolean; onClose: () => void };

/** The product picker, or the waitlist while the class is full. */
export function BookingSheet({ event, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { formatClassTime } = useClassTimes();
  const query = useGetBookingOptionsQuery({ eventId: event.id }, { skip: !isOpen });

  // Frozen while the sheet slides away, since the booking itself can spend the last spot or credit.
  const [shown, setShown] = useState({ event, options: query.currentData });
  if (isOpen && (shown.event !== event || shown.options !== query.currentData)) {
    setShown({ event, options: query.currentData });
  }
  const isFull = shown.event.spotsLeft === 0;
  const Content = isFull ? WaitlistOffer : ProductPicker;

  return (
    <Sheet
      title={t(isFull ? 'booking.waitlist.title' : 'booking.picker.title', { title: event.title })}
      subtitle={formatClassTime(event)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <QueryState
        isInline
        query={{ ...query, currentData: shown.options }}
        skeleton={<CardsSkeleton count={2} />}
      >
        {(options) => <Content event={shown.event} options={options} onClose={onClose} />}
      </QueryState>
    </Sheet>
  );
}
