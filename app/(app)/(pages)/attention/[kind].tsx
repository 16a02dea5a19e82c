import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedList } from '@/hooks/usePagedList';
import type { AttentionItem, AttentionKind } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function AttentionListScreen() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { kind } = useLocalSearchParams<{ kind: AttentionKind }>();
  const list = usePagedList<AttentionItem>(`/insights/attention/${encodeURIComponent(kind)}`);

  return (
    <Screen header={<ScreenHeader title={t(`insights.lists.${kind}.title`)} />}>
      <QueryState query={list} skeleton={<RowsSkeleton />}>
        {(items) => (
          <ListBody
            isGrouped
            data={items}
            keyExtractor={({ id }) => id}
            onEndReached={list.loadMore}
            isLoadingMore={list.isLoadingMore}
            header={
              items.length > 0 && (
                <AppText color="textMuted">{t(`insights.lists.${kind}.hint`)}</AppText>
              )
            }
            empty={
              <EmptyState
                icon="check"
                title={t('insights.attention.none')}
                message={t('insights.attention.noneHint')}
                action={<Button label={t('common.actions.done')} onPress={goBack} />}
              />
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
                <ListRow
                  leading={<Avatar name={item.clientName} />}
                  title={item.clientName}
                  subtitle={t(`insights.lists.${kind}.row`, {
                    product: item.productName,
                    date: formatDate(item.since, 'short'),
                  })}
                  trailing={
                    item.amountCents === null ? undefined : (
                      <AppText variant="label">{formatMoney(item.amountCents)}</AppText>
                    )
                  }
                  onPress={() =>
                    router.push(
                      item.purchaseId
                        ? `/purchases/${item.purchaseId}`
                        : `/client/${item.clientId}`,
                    )
                  }
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
