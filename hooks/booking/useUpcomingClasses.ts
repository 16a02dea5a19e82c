import { useState } from 'react';
import { useStudio } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import {
  useListCategoriesQuery,
  useListClosuresQuery,
  useListEventsQuery,
} from '@/services/api/generated';
import { addDays, getLocalDay } from '@/utils/days';
import { hasPassed } from '@/utils/instants';

export const SCHEDULE_WEEK_COUNT = 2;

/** The classes that have not ended, narrowed by a category filter that needs no request. */
export function useUpcomingClasses() {
  const { id: studioId, timezone } = useStudio();
  const now = useNow();
  const query = useListEventsQuery({ studioId });
  const allCategories = useListCategoriesQuery({ studioId }).currentData?.items ?? [];
  const allClosures = useListClosuresQuery({ studioId }).currentData?.items ?? [];
  const [chosenCategoryId, setCategoryId] = useState<string | null>(null);

  const today = getLocalDay(now, timezone);
  const lastDay = addDays(today, SCHEDULE_WEEK_COUNT * 7 - 1);
  const allEvents = query.currentData?.items.filter(({ endAt }) => !hasPassed(endAt, now)) ?? [];
  const categories = allCategories.filter(({ id }) =>
    allEvents.some((event) => event.categoryId === id),
  );
  // A filter whose last class has gone would otherwise hide every class, with no chip to undo it.
  const categoryId = categories.some(({ id }) => id === chosenCategoryId) ? chosenCategoryId : null;

  return {
    query,
    now,
    today,
    events: allEvents.filter((event) => !categoryId || event.categoryId === categoryId),
    closures: allClosures.filter(
      (closure) => closure.firstDay <= lastDay && closure.lastDay >= today,
    ),
    categories,
    categoryId,
    setCategoryId,
  };
}
