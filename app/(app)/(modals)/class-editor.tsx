import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategorySheet } from '@/components/categories/CategorySheet';
import { NoCategories } from '@/components/categories/NoCategories';
import { ClassForm } from '@/components/classEditor/ClassForm';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEventWithSeries } from '@/hooks/planning/useEventWithSeries';
import { useStudio } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatters } from '@/hooks/useFormatters';
import { useListCategoriesQuery } from '@/services/api/generated';
import {
  buildDuplicateValues,
  buildEditValues,
  buildNewValues,
} from '@/services/planning/classForm';
import { combineQueries } from '@/utils/combineQueries';
import { parseDayParameter } from '@/services/planning/calendar';

type Parameters = { eventId?: string; duplicateOf?: string; day?: string };

export default function ClassEditorScreen() {
  const { t } = useTranslation();
  const { eventId, duplicateOf, day } = useLocalSearchParams<Parameters>();
  const { id: studioId, timezone } = useStudio();
  const { getNow } = useAdapters();
  const today = useFormatters().getToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const categoriesQuery = useListCategoriesQuery({ studioId });
  const { eventQuery, seriesQuery } = useEventWithSeries(eventId ?? duplicateOf);
  const query = combineQueries(categoriesQuery, eventQuery, seriesQuery);

  const categories = categoriesQuery.currentData?.items ?? [];
  const firstCategory = categories.find(({ archived }) => !archived);
  const event = eventQuery.currentData;
  const series = seriesQuery.currentData;
  const title = t(eventId ? 'planning.editor.editTitle' : 'planning.editor.newTitle');
  const formProps = { title, categories };

  if (query.currentData && event && eventId) {
    const values = buildEditValues(event, series, timezone);
    return <ClassForm {...formProps} initialValues={values} event={event} series={series} />;
  }
  if (query.currentData && firstCategory) {
    const values = event
      ? buildDuplicateValues(event, today, timezone)
      : buildNewValues(firstCategory, parseDayParameter(day, today), getNow(), timezone);
    return <ClassForm {...formProps} initialValues={values} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => (
          <ScrollBody>
            <NoCategories onCreate={() => setIsSheetOpen(true)} />
          </ScrollBody>
        )}
      </QueryState>
      <CategorySheet
        categories={categories}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
