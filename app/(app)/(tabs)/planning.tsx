import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { InboxButton } from '@/components/notifications/InboxButton';
import { DayAgenda } from '@/components/planning/DayAgenda';
import { DayToolbar } from '@/components/planning/DayToolbar';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { WeekStrip } from '@/components/ui/WeekStrip';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useListClosuresQuery, useListEventsQuery } from '@/services/api/generated';
import { addDays, getLocalDay, getWeekStart } from '@/utils/days';
import {
  findClosure,
  getPlanningRange,
  parseDayParameter,
  PLANNING_REACH_WEEKS,
  sumFiguresByDay,
} from '@/services/planning/calendar';

export default function PlanningScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id: studioId, name: studioName, timezone } = useStudio();
  const today = getLocalDay(useNow(), timezone);
  const day = parseDayParameter(useLocalSearchParams<{ day?: string }>().day, today);
  const weekStart = getWeekStart(day);
  const weekQuery = useListEventsQuery({ studioId, from: weekStart, to: addDays(weekStart, 6) });
  const closures = useListClosuresQuery({ studioId }).data?.items;
  const figuresByDay = sumFiguresByDay(weekQuery.currentData?.items ?? [], timezone);

  function selectDay(selectedDay: string) {
    // Without a parameter, the screen follows the date past midnight.
    router.setParams({ day: selectedDay === today ? undefined : selectedDay });
  }

  const header = (
    <TabHeader
      overline={`${studioName} · ${formatDate(day, 'month')}`}
      title={t('common.tabs.planning')}
      actions={
        <>
          <IconButton
            variant="header"
            icon="bar-chart-2"
            label={t('planning.insights')}
            onPress={() => router.push('/insights')}
          />
          <InboxButton />
          <IconButton
            variant="header"
            icon="user"
            label={t('planning.profile')}
            onPress={() => router.push('/profile')}
          />
        </>
      }
    >
      <WeekStrip
        firstDay={getPlanningRange(today).firstDay}
        weekCount={PLANNING_REACH_WEEKS * 2}
        selectedDay={day}
        daysWithClasses={new Set(figuresByDay.keys())}
        onSelectDay={selectDay}
      />
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      floatingAction={
        <WriteButton
          variant="inverse"
          icon="plus"
          label={t('planning.editor.newTitle')}
          onPress={() => router.push(`/class-editor?day=${day}`)}
        />
      }
    >
      <DayToolbar day={day} closures={closures} onSelectDay={selectDay} />
      <QueryState query={weekQuery} skeleton={<CardsSkeleton />}>
        {({ items }) => (
          <DayAgenda
            key={day}
            day={day}
            events={items.filter((event) => getLocalDay(event.startAt, timezone) === day)}
            figures={figuresByDay.get(day)}
            closure={findClosure(closures, day)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
