import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListBody } from '@/components/layout/ListBody';
import { GroupedRow, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { usePagedList } from '@/hooks/usePagedList';
import type {
  BatchResponse,
  CreditorResponse,
  ReadyDebitsResponse,
} from '@/services/api/generated';
import { BatchRow } from './BatchRow';
import { ReadyCard } from './ReadyCard';

type Props = { creditor: CreditorResponse; ready: ReadyDebitsResponse };

export function DebitsOverview({ creditor, ready }: Props) {
  const { t } = useTranslation();
  const query = usePagedList<BatchResponse>('/sepa/batches');
  const batches = query.currentData ?? [];

  const header = (
    <>
      <ReadyCard ready={ready} />
      <RowGroup>
        <ListRow
          icon="corner-down-left"
          title={t('sepa.import.title')}
          subtitle={t('sepa.import.subtitle')}
          onPress={() => router.push('/direct-debits/import-returns')}
        />
        <ListRow
          icon="briefcase"
          title={t('sepa.setup.title')}
          subtitle={creditor.maskedIban}
          onPress={() => router.push('/direct-debits/setup')}
        />
      </RowGroup>
      <SectionTitle title={t('sepa.batches.title')} />
    </>
  );
  const empty = (
    <QueryState isInline query={query} skeleton={<RowsSkeleton count={3} />}>
      {() => (
        <RowGroup>
          <ListRow
            icon="layers"
            tone="neutral"
            title={t('sepa.batches.none')}
            subtitle={t('sepa.batches.noneDetail')}
          />
        </RowGroup>
      )}
    </QueryState>
  );

  return (
    <ListBody
      isGrouped
      header={header}
      empty={empty}
      data={batches}
      keyExtractor={(batch) => batch.id}
      onEndReached={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === batches.length - 1}>
          <BatchRow batch={item} />
        </GroupedRow>
      )}
    />
  );
}
