import type { ReactNode } from 'react';
import { ListBody } from '@/components/layout/ListBody';
import { GroupedRow } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { usePagedList } from '@/hooks/usePagedList';

type Props<Item> = {
  list: ReturnType<typeof usePagedList<Item>>;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
};

/** A virtualised group of rows that loads its next page near the end. */
export function PagedRows<Item extends { id: string }>({ list, renderRow, ...body }: Props<Item>) {
  return (
    <QueryState query={list} skeleton={<RowsSkeleton count={8} />}>
      {(items) => (
        <ListBody
          isGrouped
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </GroupedRow>
          )}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          isLoadingMore={list.isLoadingMore}
          {...body}
        />
      )}
    </QueryState>
  );
}
