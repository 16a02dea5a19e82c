import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { categoryColors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getWeekStart, listDays } from '@/utils/days';

const [green, red, violet, blue] = categoryColors;
// One decorative class per weekday, or none.
const BLOCKS = [
  { top: 40, color: green },
  null,
  { top: 8, color: violet },
  { top: 28, color: red },
  null,
  { top: 14, color: blue },
  null,
];

/** The current week as a calendar app would draw it. */
export function CalendarIllustration() {
  const { formatDate, getToday } = useFormatters();
  const today = getToday();
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {listDays(getWeekStart(today), 7).map((day, index) => {
        const block = BLOCKS[index];
        return (
          <View key={day} className="flex-1 gap-1.5">
            <AppText
              variant="caption"
              weight="semibold"
              color={day === today ? 'brandText' : 'textMuted'}
              allowFontScaling={false}
              className="text-center"
            >
              {formatDate(day, 'weekdayShort').slice(0, 2)}
            </AppText>
            <View
              className={`h-20 rounded-lg px-1 ${day === today ? 'bg-brandTint' : 'bg-background'}`}
            >
              {block && (
                <View
                  className="h-7 rounded-md"
                  style={{ marginTop: block.top, backgroundColor: block.color }}
                />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
