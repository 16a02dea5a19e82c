import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingRow } from '@/components/booking/BookingRow';
import { PendingBookings } from '@/components/booking/PendingBookings';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { usePagedList } from '@/hooks/usePagedList';
import {
  useListMyStandingBookingsQuery,
  useListMyWaitlistQuery,
  type BookingListItem,
} from '@/services/api/generated';
import { goToTab } from '@/utils/tabNavigation';

const SCOPES = ['upcoming', 'past'] as const;

export default function BookingsScreen() {
  const { t } = useTranslation();
  const studioId = useStudio().id;
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming');
  const query = usePagedList<BookingListItem>('/me/bookings', { studioId, scope });
  const standingBookings = useListMyStandingBookingsQuery({ studioId }).currentData?.items ?? [];
  const awaitedEvents = useListMyWaitlistQuery({ studioId }).currentData?.items ?? [];
  const showsPending = scope === 'upcoming' && standingBookings.length + awaitedEvents.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader title={t('booking.bookings.title')}>
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`booking.bookings.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </ScreenHeader>
      }
    >
      <QueryState query={query} skeleton={<RowsSkeleton />}>
        {(bookings) => (
          <ListBody
            key={scope}
            isGrouped
            data={bookings}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === bookings.length - 1}>
                <BookingRow booking={item} />
              </GroupedRow>
            )}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            header={
              showsPending && (
                <>
                  <PendingBookings
                    standingBookings={standingBookings}
                    awaitedEvents={awaitedEvents}
                  />
                  {bookings.length > 0 && <SectionTitle title={t('booking.bookings.booked')} />}
                </>
              )
            }
            empty={
              <EmptyState
                icon="calendar"
                title={t(`booking.bookings.empty.${scope}`)}
                message={t('booking.bookings.emptyMessage')}
                action={
                  <Button
                    label={t('booking.actions.findClass')}
                    onPress={() => goToTab('/schedule')}
                  />
                }
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
