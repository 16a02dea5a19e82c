import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useListReceiptsQuery } from '@/services/api/generated';
import { ReceiptCard } from './ReceiptCard';

/** The receipts and credit notes of one purchase, newest first. */
export function ReceiptList({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const query = useListReceiptsQuery({ purchaseId });
  return (
    <QueryState query={query} skeleton={<CardsSkeleton count={1} />} isInline>
      {({ items }) =>
        [...items].reverse().map((receipt) => (
          <Fragment key={receipt.id}>
            <SectionTitle title={`${t(`shop.receipt.kinds.${receipt.kind}`)} ${receipt.number}`} />
            <ReceiptCard receipt={receipt} />
          </Fragment>
        ))
      }
    </QueryState>
  );
}
