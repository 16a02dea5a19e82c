import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useListEventsQuery, type ClosureResponse } from '@/services/api/generated';
import { addDays, getWeekStart, listDays } from '@/utils/days';
import {
  findClosure,
  getMonthStart,
  getPlanningRange,
  listMonthWeeks,
  sumFiguresByDay,
  type DayFigures,
} from '@/services/planning/calendar';

const MAX_DOT_COUNT = 4;

type Props = {
  selectedDay: string;
  closures: ClosureResponse[] | undefined;
  onSelectDay: (day: string) => void;
};

export function MonthCalendar({ selectedDay, closures, onSelectDay }: Props) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  const studio = useStudio();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDay));
  const monthEnd = addDays(getMonthStart(monthStart, 1), -1);
  const query = useListEventsQuery({ studioId: studio.id, from: monthStart, to: monthEnd });
  const figuresByDay = sumFiguresByDay(query.currentData?.items ?? [], studio.timezone);
  const { firstDay, lastDay } = getPlanningRange(getToday());

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton
          variant="tinted"
          icon="chevron-left"
          label={t('planning.month.previous')}
          isDisabled={getMonthStart(monthStart, -1) < firstDay}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText variant="subheading" aria-live="polite" className="flex-1 text-center">
          {formatDate(monthStart, 'monthAndYear')}
        </AppText>
        <IconButton
          variant="tinted"
          icon="chevron-right"
          label={t('planning.month.next')}
          isDisabled={getMonthStart(monthStart, 2) > lastDay}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row gap-1">
        {listDays(getWeekStart(monthStart), 7).map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {formatDate(day, 'weekdayShort').slice(0, 3)}
          </AppText>
        ))}
      </View>
      {/* Room for six weeks keeps the arrows still from month to month. */}
      <View className="min-h-[332px] gap-1">
        <QueryState
          isInline
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock className="h-[276px]" />
            </Skeleton>
          }
        >
          {() =>
            listMonthWeeks(monthStart).map((days) => (
              <View key={days[0]} className="flex-row gap-1">
                {days.map((day) => (
                  <View key={day} className="flex-1">
                    {day >= monthStart && day <= monthEnd && (
                      <MonthDay
                        day={day}
                        figures={figuresByDay.get(day)}
                        isSelected={day === selectedDay}
                        isClosed={Boolean(findClosure(closures, day))}
                        onPress={() => onSelectDay(day)}
                      />
                    )}
                  </View>
                ))}
              </View>
            ))
          }
        </QueryState>
      </View>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('planning.month.legend')}
      </AppText>
    </View>
  );
}

type MonthDayProps = {
  day: string;
  figures: DayFigures | undefined;
  isSelected: boolean;
  isClosed: boolean;
  onPress: () => void;
};

function MonthDay({ day, figures, isSelected, isClosed, onPress }: MonthDayProps) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  const summary = isClosed
    ? t('planning.closure.closed')
    : t('planning.classCount', { count: figures?.classCount ?? 0 });
  const background = day === getToday() ? 'bg-brandTint' : 'bg-surface';

  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(day, 'full')}, ${summary}`}
      aria-selected={isSelected}
      hitSlop={2}
      onPress={() => onPress()}
      className={`min-h-[52px] items-center rounded-xl border-2 px-1 pb-1 active:opacity-70 ${background} ${isSelected ? 'border-text' : 'border-surface'}`}
    >
      <AppText
        variant="label"
        color={figures ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
        className="pt-0.5"
      >
        {Number(day.slice(8))}
      </AppText>
      {figures ? (
        <View className="gap-1.5 self-stretch pt-1">
          <View className="flex-row justify-center gap-0.5">
            {Array.from({ length: Math.min(figures.classCount, MAX_DOT_COUNT) }, (_, index) => (
              <View key={index} className="h-1 w-1 rounded-full bg-text" />
            ))}
          </View>
          <ProgressBar ratio={figures.bookedCount / figures.capacity} />
        </View>
      ) : (
        isClosed && <Icon name="moon" size={14} color="textMuted" />
      )}
    </Pressable>
  );
}
