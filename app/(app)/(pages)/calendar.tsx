import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { CalendarFeedDetails } from '@/components/notifications/CalendarFeedDetails';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCalendarActions } from '@/hooks/notifications/useCalendarActions';
import { useGetCalendarFeedQuery } from '@/services/api/generated';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const query = useGetCalendarFeedQuery();
  const { addToCalendar } = useCalendarActions();

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.calendar.title')} />}
      footer={
        query.data && (
          <WriteButton
            icon="calendar"
            label={t('notifications.calendar.add')}
            onPress={addToCalendar}
          />
        )
      }
    >
      <QueryState query={query}>{({ feed }) => <CalendarFeedDetails feed={feed} />}</QueryState>
    </Screen>
  );
}
