import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { ClassAction } from '@/components/classDetail/ClassAction';
import { ClassBody } from '@/components/classDetail/ClassBody';
import { ClassHeader } from '@/components/classDetail/ClassHeader';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useClassQuery } from '@/hooks/booking/useClassQuery';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { hasPassed } from '@/utils/instants';

export default function ClassRoute() {
  const { eventId, book } = useLocalSearchParams<{ eventId: string; book?: string }>();
  if (useAccount().user.role === 'coach') return <Redirect href={`/roster/${eventId}`} />;
  return <ClassDetailScreen eventId={eventId} opensPicker={book === '1'} />;
}

function ClassDetailScreen({ eventId, opensPicker }: { eventId: string; opensPicker: boolean }) {
  const now = useNow();
  const query = useClassQuery(eventId);
  const event = query.currentData;
  const isUpcoming = event?.status === 'scheduled' && !hasPassed(event.startAt, now);
  const [isSheetOpen, setIsSheetOpen] = useState(opensPicker);
  if (isSheetOpen && event && (!isUpcoming || event.myBookingId)) setIsSheetOpen(false);

  return (
    <Screen
      header={event ? <ClassHeader event={event} /> : <ScreenHeader />}
      footer={
        event && (
          <ClassAction
            event={event}
            isUpcoming={isUpcoming}
            now={now}
            onBook={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(details) => <ClassBody event={details} isUpcoming={isUpcoming} now={now} />}
      </QueryState>
      {event && (
        <BookingSheet event={event} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
