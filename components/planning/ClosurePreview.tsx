import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { QueryState, type QueryResult } from '@/components/ui/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { isApiError, isOutcomeUnknown } from '@/services/api/errors';
import type { CancellationImpact } from '@/services/api/generated';
import { getErrorMessage } from '@/translation/errorMessages';

export function ClosurePreview({ query }: { query: QueryResult<CancellationImpact> }) {
  const { t } = useTranslation();
  if (isApiError(query.error) && !isOutcomeUnknown(query.error)) {
    return <Notice tone="warning" message={getErrorMessage(query.error)} />;
  }
  return (
    <QueryState
      isInline
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock className="h-[70px]" />
        </Skeleton>
      }
    >
      {({ classCount, bookingCount, clientCount }) => (
        <>
          <View className="flex-row gap-3">
            <StatTile
              isCentered
              value={String(classCount)}
              label={t('planning.figures.classes', { count: classCount })}
            />
            <StatTile
              isCentered
              value={String(bookingCount)}
              label={t('planning.figures.bookings', { count: bookingCount })}
            />
            <StatTile
              isCentered
              value={String(clientCount)}
              label={t('planning.figures.clients', { count: clientCount })}
            />
          </View>
          <Notice message={t('planning.closure.explanation')} />
        </>
      )}
    </QueryState>
  );
}
