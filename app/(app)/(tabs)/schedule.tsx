import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSheet } from '@/components/booking/BookingSheet';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { InboxButton } from '@/components/notifications/InboxButton';
import { CategoryFilter } from '@/components/schedule/CategoryFilter';
import { ClosureNotices } from '@/components/schedule/ClosureNotices';
import { DayHeading } from '@/components/schedule/DayHeading';
import { EmptySchedule } from '@/components/schedule/EmptySchedule';
import { ScheduleRow } from '@/components/schedule/ScheduleRow';
import { QueryState } from '@/components/ui/QueryState';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { WeekStrip } from '@/components/ui/WeekStrip';
import { spacing } from '@/constants/theme';
import { useDayScrolling } from '@/hooks/booking/useDayScrolling';
import { SCHEDULE_WEEK_COUNT, useUpcomingClasses } from '@/hooks/booking/useUpcomingClasses';
import { useStudio } from '@/hooks/useAccount';
import { hasPassed } from '@/utils/instants';

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  const { query, now, today, events, closures, ...filter } = useUpcomingClasses();
  const { list, items, scrollProps, selectedDay, selectDay } = useDayScrolling(events, today);
  const [sheet, setSheet] = useState({ eventId: '', isOpen: false });
  const openSheet = useCallback((eventId: string) => setSheet({ eventId, isOpen: true }), []);
  const sheetEvent = events.find(({ id }) => id === sheet.eventId);

  return (
    <Screen
      header={
        <TabHeader
          overline={studio.name}
          title={t('common.tabs.schedule')}
          actions={<InboxButton />}
        >
          <WeekStrip
            firstDay={today}
            weekCount={SCHEDULE_WEEK_COUNT}
            selectedDay={selectedDay}
            daysWithClasses={
              new Set(items.filter(({ kind }) => kind === 'class').map(({ day }) => day))
            }
            onSelectDay={selectDay}
          />
        </TabHeader>
      }
    >
      <CategoryFilter
        categories={filter.categories}
        selectedId={filter.categoryId}
        onSelect={filter.setCategoryId}
      />
      <QueryState query={query} skeleton={<CardsSkeleton count={7} />}>
        {() => (
          <ListBody
            {...scrollProps}
            ref={list}
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) =>
              item.kind === 'day' ? (
                <DayHeading day={item.day} hasClasses={item.hasClasses} />
              ) : (
                <ScheduleRow
                  event={item.event}
                  hasStarted={hasPassed(item.event.startAt, now)}
                  onBook={openSheet}
                />
              )
            }
            contentContainerStyle={{ padding: spacing.gutter, paddingTop: 8 }}
            header={closures.length > 0 && <ClosureNotices closures={closures} />}
            empty={<EmptySchedule />}
          />
        )}
      </QueryState>
      {sheetEvent && (
        <BookingSheet
          key={sheetEvent.id}
          event={sheetEvent}
          isOpen={sheet.isOpen}
          onClose={() => setSheet((current) => ({ ...current, isOpen: false }))}
        />
      )}
    </Screen>
  );
}
