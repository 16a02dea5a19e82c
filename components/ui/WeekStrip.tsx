import { useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { addDays, countDaysBetween, listDays } from '@/utils/days';
import { DayCell } from './DayCell';

type Props = {
  firstDay: string;
  weekCount: number;
  selectedDay: string;
  daysWithClasses: ReadonlySet<string>;
  /** A swipe selects the same weekday of the week that it reveals. */
  onSelectDay: (day: string) => void;
};

/** Swipeable pages of seven days, in a header. */
export function WeekStrip({ firstDay, weekCount, selectedDay, ...props }: Props) {
  const { width } = useWindowDimensions();
  const list = useRef<FlatList<string>>(null);
  const weekStarts = Array.from({ length: weekCount }, (_, index) => addDays(firstDay, index * 7));
  const selectedWeek = Math.floor(countDaysBetween(firstDay, selectedDay) / 7);
  const weekIndex = Math.min(Math.max(selectedWeek, 0), weekCount - 1);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: weekIndex * width, animated: false });
  }, [weekIndex, width]);

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -spacing.gutter, flexGrow: 0 }}
      data={weekStarts}
      keyExtractor={(weekStart) => weekStart}
      initialScrollIndex={weekIndex}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      onMomentumScrollEnd={({ nativeEvent }) => {
        const weekOffset = Math.round(nativeEvent.contentOffset.x / width) - weekIndex;
        if (weekOffset !== 0) props.onSelectDay(addDays(selectedDay, weekOffset * 7));
      }}
      renderItem={({ item: weekStart }) => (
        <View role="tablist" className="flex-row gap-1 px-5" style={{ width }}>
          {listDays(weekStart, 7).map((day) => (
            <DayCell
              key={day}
              day={day}
              isSelected={day === selectedDay}
              hasClasses={props.daysWithClasses.has(day)}
              onPress={() => props.onSelectDay(day)}
            />
          ))}
        </View>
      )}
    />
  );
}
