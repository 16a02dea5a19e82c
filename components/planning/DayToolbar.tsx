import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClosureResponse } from '@/services/api/generated';
import { MonthCalendar } from './MonthCalendar';

type Props = {
  day: string;
  closures: ClosureResponse[] | undefined;
  onSelectDay: (day: string) => void;
};

/** The selected day's name, with the month view and the schedule's tools. */
export function DayToolbar({ day, closures, onSelectDay }: Props) {
  const { t } = useTranslation();
  const { formatRelativeDay, getToday } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'month' | 'tools' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openScreen(href: Href) {
    closeSheet();
    router.push(href);
  }

  return (
    <View className="z-10 -mb-3 flex-row items-center bg-background pl-5 pr-2.5 pt-1.5">
      <AppText role="heading" variant="subheading" numberOfLines={1} className="flex-1">
        {formatRelativeDay(day)}
      </AppText>
      {day !== getToday() && (
        <Button
          variant="link"
          size="small"
          label={t('common.today')}
          className="px-2"
          onPress={() => onSelectDay(getToday())}
        />
      )}
      <IconButton
        icon="calendar"
        label={t('planning.month.title')}
        onPress={() => setOpenSheet('month')}
      />
      <IconButton
        icon="more-horizontal"
        label={t('planning.tools')}
        onPress={() => setOpenSheet('tools')}
      />

      <Sheet title={t('planning.month.title')} isOpen={openSheet === 'month'} onClose={closeSheet}>
        <MonthCalendar
          selectedDay={day}
          closures={closures}
          onSelectDay={(selectedDay) => {
            closeSheet();
            onSelectDay(selectedDay);
          }}
        />
      </Sheet>
      <Sheet title={t('planning.tools')} isOpen={openSheet === 'tools'} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            icon="tag"
            title={t('planning.categories.title')}
            subtitle={t('planning.categories.summary')}
            onPress={() => openScreen('/categories')}
          />
          <ListRow
            icon="moon"
            title={t('planning.closure.title')}
            subtitle={t('planning.closure.summary')}
            onPress={() => openScreen(`/close-studio?day=${day}`)}
          />
        </RowGroup>
      </Sheet>
    </View>
  );
}
