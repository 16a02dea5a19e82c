import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getErrorMessage } from '@/translation/errorMessages';
import { Button } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { DetailSkeleton } from './Skeleton';

export type QueryResult<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type Props<Data> = {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** For a section or a sheet, which brings its own padding and scrolling. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** The cached data, unless the server no longer shows the resource to the user. */
export function getVisibleData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return (error as { code?: string } | undefined)?.code === 'not_found' ? undefined : currentData;
}

// The user types no id, so an id that the server cannot read came from a link.
function isMalformedLink(error: unknown): boolean {
  return Object.values((error as { fields?: object }).fields ?? {}).includes('uuid_parsing');
}

// An outage has the screen's own banner. This is one request that fails while others succeed.
function isServerFault(error: unknown): boolean {
  return (error as { status?: number } | undefined)?.status === 500;
}

/** Shows cached data at once, a skeleton when there is none yet, or the cause of a failure. */
export function QueryState<Data>(props: Props<Data>) {
  const { query, skeleton = <DetailSkeleton />, isInline, children } = props;
  const { t } = useTranslation();

  const data = getVisibleData(query);
  if (data !== undefined) {
    return (
      <>
        {isServerFault(query.error) && !isInline && (
          <ConnectionBanner message={t('common.refreshFailed')} />
        )}
        {children(data)}
      </>
    );
  }
  if (!query.error) {
    return isInline ? (
      skeleton
    ) : (
      <View className="flex-1 overflow-hidden px-5 pt-4">{skeleton}</View>
    );
  }

  const message = isMalformedLink(query.error)
    ? t('common.notFound.message')
    : getErrorMessage(query.error);
  const retry = {
    label: t('common.actions.retry'),
    onPress: query.refetch,
    isBusy: query.isFetching,
  };
  return isInline ? (
    <Notice tone="danger" message={message}>
      <Button {...retry} variant="secondary" size="small" className="mt-1 self-start" />
    </Notice>
  ) : (
    <ScrollView contentContainerClassName="grow px-5">
      <EmptyState
        icon="cloud-off"
        title={t('common.loadFailed')}
        message={message}
        action={<Button {...retry} />}
      />
    </ScrollView>
  );
}
