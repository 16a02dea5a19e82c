import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstRunChecklist } from '@/components/accounts/FirstRunChecklist';
import { ListBody } from '@/components/layout/ListBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import {
  useGetChecklistQuery,
  type ClosureResponse,
  type EventResponse,
} from '@/services/api/generated';
import { countDaysBetween } from '@/utils/days';
import type { DayFigures } from '@/services/planning/calendar';
import { PlanningClassCard } from './PlanningClassCard';

// The server generates recurring classes this far ahead.
const SERIES_HORIZON_DAYS = 12 * 7;

type Props = {
  day: string;
  events: EventResponse[];
  figures: DayFigures | undefined;
  closure: ClosureResponse | undefined;
};

export function DayAgenda({ day, events, figures, closure }: Props) {
  const now = useNow();
  const cancelledEvents = events.filter(({ status }) => status === 'cancelled');
  return (
    <ListBody
      data={events.filter(({ status }) => status === 'scheduled')}
      extraData={now}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <PlanningClassCard event={item} now={now} />}
      header={
        <>
          <FirstRunChecklist />
          {figures && <DayFigureTiles figures={figures} />}
        </>
      }
      empty={closure ? <ClosedDay closure={closure} /> : <EmptyDay day={day} />}
      footer={cancelledEvents.length > 0 && <CancelledClasses events={cancelledEvents} />}
    />
  );
}

function DayFigureTiles({
  figures: { classCount, bookedCount, capacity },
}: {
  figures: DayFigures;
}) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View className="flex-row gap-3">
      <StatTile
        isCentered
        value={String(classCount)}
        label={t('planning.figures.classes', { count: classCount })}
      />
      <StatTile isCentered value={String(bookedCount)} label={t('planning.figures.booked')} />
      <StatTile
        isCentered
        value={formatPercent(bookedCount / capacity)}
        label={t('planning.figures.full')}
      />
    </View>
  );
}

function EmptyDay({ day }: { day: string }) {
  const { t } = useTranslation();
  const dayOffset = countDaysBetween(useFormatters().getToday(), day);
  const checklist = useGetChecklistQuery({ studioId: useStudio().id }).data;
  // The checklist fills the page, and leaves no room for an illustration.
  if (checklist && !checklist.hasEvent && !checklist.isChecklistDismissed) {
    return (
      <AppText color="textMuted" className="text-center">
        {t('planning.empty.title')}
      </AppText>
    );
  }
  if (dayOffset < 0) return <EmptyState icon="calendar" title={t('planning.empty.past')} />;
  const message = t(
    dayOffset > SERIES_HORIZON_DAYS ? 'planning.empty.distant' : 'planning.empty.message',
  );
  return <EmptyState icon="calendar" title={t('planning.empty.title')} message={message} />;
}

function ClosedDay({ closure }: { closure: ClosureResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <EmptyState
      icon="moon"
      title={t('planning.closure.closedUntil', { date: formatDate(closure.lastDay) })}
      message={closure.reason}
      action={
        <Button
          variant="secondary"
          label={t('planning.closure.manage')}
          onPress={() => router.push('/close-studio')}
        />
      }
    />
  );
}

function CancelledClasses({ events }: { events: EventResponse[] }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  return (
    <RowGroup>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={event.title}
          subtitle={formatTimeRange(event.startAt, event.endAt)}
          trailing={<StatusBadge tone="neutral" label={t('planning.status.cancelled')} />}
          onPress={() => router.push(`/roster/${event.id}`)}
        />
      ))}
    </RowGroup>
  );
}
