import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ClassMenu } from '@/components/roster/ClassMenu';
import { RosterList } from '@/components/roster/RosterList';
import { QueryState } from '@/components/ui/QueryState';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useEventWithSeries } from '@/hooks/planning/useEventWithSeries';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useGetRosterQuery } from '@/services/api/generated';
import { combineQueries } from '@/utils/combineQueries';

export default function RosterScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { formatRelativeDay, formatTimeRange } = useFormatters();
  const now = useNow();
  const { eventQuery, seriesQuery } = useEventWithSeries(eventId);
  const rosterQuery = useGetRosterQuery({ eventId });
  const event = eventQuery.currentData;
  const roster = rosterQuery.currentData;
  const hasStarted = event !== undefined && now >= new Date(event.startAt);

  const header = (
    <ScreenHeader
      title={t('planning.roster.title')}
      action={event && <ClassMenu event={event} series={seriesQuery.currentData} />}
    >
      {event && (
        <HeaderTitle
          title={event.title}
          subtitle={[
            formatRelativeDay(event.startAt),
            formatTimeRange(event.startAt, event.endAt),
            event.status === 'cancelled'
              ? t('planning.status.cancelled')
              : t('planning.roster.fill', { booked: event.bookedCount, capacity: event.capacity }),
          ].join(' · ')}
        />
      )}
    </ScreenHeader>
  );
  const footer = event?.status === 'scheduled' && (
    <WriteButton
      icon="user-plus"
      label={t(hasStarted ? 'planning.book.walkIn' : 'planning.book.title')}
      onPress={() => router.push(`/book-client?eventId=${eventId}`)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryState query={combineQueries(eventQuery, rosterQuery)} skeleton={<RowsSkeleton />}>
        {() =>
          event && roster && <RosterList event={event} roster={roster} hasStarted={hasStarted} />
        }
      </QueryState>
    </Screen>
  );
}
