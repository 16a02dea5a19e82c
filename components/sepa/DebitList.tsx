import { useState, type ReactNode } from 'react';
import { ListBody } from '@/components/layout/ListBody';
import { GroupedRow } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { usePagedList } from '@/hooks/usePagedList';
import type { DebitResponse } from '@/services/api/generated';
import { DebitRow } from './DebitRow';
import { DebitSheet } from './DebitSheet';

type Props = {
  /** Omitted for the debits that are ready for the next batch. */
  batchId?: string;
  header?: ReactNode;
  empty?: ReactNode;
};

export function DebitList({ batchId, header, empty }: Props) {
  const { describeReason } = useSepaTexts();
  const query = usePagedList<DebitResponse>('/sepa/debits', { batchId });
  // The debit outlives `isOpen`, so the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{ debit: DebitResponse; isOpen: boolean } | null>(null);
  const debits = query.currentData ?? [];

  return (
    <>
      <ListBody
        isGrouped
        header={header}
        empty={
          <QueryState isInline query={query} skeleton={<RowsSkeleton />}>
            {() => empty}
          </QueryState>
        }
        data={debits}
        keyExtractor={(debit) => debit.id}
        onEndReached={query.loadMore}
        isLoadingMore={query.isLoadingMore}
        renderItem={({ item: debit, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === debits.length - 1}>
            <DebitRow
              debit={debit}
              reason={debit.status === 'returned' ? describeReason(debit.returnCode) : undefined}
              onPress={() => setSheet({ debit, isOpen: true })}
            />
          </GroupedRow>
        )}
      />
      {sheet && <DebitSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}
