import { Pressable, View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';

type Props = { day: string; isSelected: boolean; hasClasses: boolean; onPress: () => void };

/** One day of the week strip in a header. */
export function DayCell({ day, isSelected, hasClasses, onPress }: Props) {
  const { formatDate } = useFormatters();
  const color = isSelected ? 'onHeaderActive' : 'text';
  return (
    <Pressable
      role="tab"
      aria-label={formatDate(day, 'full')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={`flex-1 items-center rounded-2xl py-1.5 active:opacity-70 ${isSelected ? 'bg-headerActive' : 'bg-header'}`}
    >
      <AppText variant="caption" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
        {formatDate(day, 'weekdayShort').replace('.', '').slice(0, 3)}
      </AppText>
      <AppText variant="subheading" weight="bold" color={color} maxFontSizeMultiplier={1.2}>
        {Number(day.slice(8))}
      </AppText>
      <View
        className={`my-0.5 h-1 w-1 rounded-full ${isSelected ? 'bg-onHeaderActive' : 'bg-text'}`}
        style={{ opacity: hasClasses ? 1 : 0 }}
      />
    </Pressable>
  );
}
