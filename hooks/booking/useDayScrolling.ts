import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStudio } from '@/hooks/useAccount';
import type { EventResponse } from '@/services/api/generated';
import { buildScheduleItems, type ScheduleItem } from '@/utils/scheduleItems';

type Item = ScheduleItem<EventResponse>;

const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

/** Keeps the day strip and the list in step: a tap scrolls to a day, and a drag selects one. */
export function useDayScrolling(events: EventResponse[], today: string) {
  const { timezone } = useStudio();
  const list = useRef<FlashListRef<Item>>(null);
  // An object, so that tapping the same day again scrolls again.
  const [request, setRequest] = useState<{ day: string } | null>(null);
  const [activeDay, setActiveDay] = useState<string | null>(null);
  // The last days cannot scroll to the top, so only a drag may overrule a tapped day.
  const followsScroll = useRef(true);

  const requestedDay = request && request.day >= today ? request.day : null;
  const items = events.length > 0 ? buildScheduleItems(events, timezone, requestedDay) : [];

  const scrollToDay = useEffectEvent((day: string) => {
    const index = items.findIndex((item) => item.day === day);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (request) scrollToDay(request.day);
  }, [request]);

  const scrollProps: Partial<FlashListProps<Item>> = {
    viewabilityConfig: VIEWABILITY,
    onScrollBeginDrag: () => {
      followsScroll.current = true;
    },
    onViewableItemsChanged: ({ viewableItems: [topItem] }) => {
      if (followsScroll.current && topItem?.item) setActiveDay(topItem.item.day);
    },
  };

  return {
    list,
    items,
    scrollProps,
    selectedDay: activeDay && activeDay >= today ? activeDay : today,
    selectDay: (day: string) => {
      followsScroll.current = false;
      setActiveDay(day);
      setRequest({ day });
    },
  };
}
