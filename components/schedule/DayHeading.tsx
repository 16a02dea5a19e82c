import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';

export function DayHeading({ day, hasClasses }: { day: string; hasClasses: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const dayName = formatRelativeDay(day, 'weekday');
  return (
    <View className="gap-1 pt-1">
      <AppText role="heading" variant="subheading">
        {dayName.charAt(0).toUpperCase() + dayName.slice(1)}
        <AppText variant="subheading" weight="regular" color="textMuted">
          {` · ${formatDate(day)}`}
        </AppText>
      </AppText>
      {!hasClasses && <AppText color="textMuted">{t('booking.schedule.noClassesOnDay')}</AppText>}
    </View>
  );
}
