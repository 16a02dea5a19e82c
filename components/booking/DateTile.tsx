import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { getLocalDay } from '@/utils/days';

/** A class's day of the month and weekday, beside a bar in its category's colour. */
export function DateTile({ startAt, color }: { startAt: string; color: string }) {
  const { formatDate } = useFormatters();
  const day = getLocalDay(startAt, useStudio().timezone);
  return (
    <View aria-hidden className="flex-row items-center gap-2">
      <View className="w-8 items-center">
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          {formatDate(day, 'weekdayShort').replace('.', '').slice(0, 3)}
        </AppText>
        <AppText variant="subheading" weight="bold" maxFontSizeMultiplier={1}>
          {Number(day.slice(8))}
        </AppText>
      </View>
      <View className="h-9 w-1 rounded-full" style={{ backgroundColor: color }} />
    </View>
  );
}
