import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { PurchaseRow } from '@/components/shop/PurchaseRow';
import { Button } from '@/components/ui/Button';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { usePagedList } from '@/hooks/usePagedList';
import type { PurchaseResponse } from '@/services/api/generated';

export default function PurchaseHistoryScreen() {
  const { t } = useTranslation();
  const list = usePagedList<PurchaseResponse>('/me/purchases', { studioId: useStudio().id });
  return (
    <Screen header={<ScreenHeader title={t('shop.history.title')} />}>
      <QueryState query={list} skeleton={<RowsSkeleton />}>
        {(purchases) => (
          <ListBody
            isGrouped
            data={purchases}
            keyExtractor={({ id }) => id}
            onEndReached={list.loadMore}
            isLoadingMore={list.isLoadingMore}
            empty={
              <EmptyState
                icon="shopping-bag"
                title={t('shop.history.empty')}
                message={t('shop.history.emptyMessage')}
                action={
                  <Button
                    label={t('shop.history.openShop')}
                    onPress={() => router.dismissTo('/shop')}
                  />
                }
              />
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === purchases.length - 1}>
                <PurchaseRow purchase={item} />
              </GroupedRow>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
