import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchResponse } from '@/services/api/generated';

const STAGE_TONES = {
  unsent: 'warning',
  outdated: 'danger',
  sent: 'info',
  settled: 'success',
  rejected: 'neutral',
  discarded: 'neutral',
} as const;

function getStage(batch: BatchResponse): keyof typeof STAGE_TONES {
  if (batch.isOutdated) return 'outdated';
  return batch.isSettled ? 'settled' : batch.status;
}

export function BatchBadge({ batch }: { batch: BatchResponse }) {
  const { t } = useTranslation();
  const stage = getStage(batch);
  return <StatusBadge label={t(`sepa.stage.${stage}`)} tone={STAGE_TONES[stage]} />;
}

export function BatchRow({ batch }: { batch: BatchResponse }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <ListRow
      title={formatMoney(batch.totalCents)}
      subtitle={
        <>
          {formatDate(batch.collectionDate, 'short')}
          {` · ${t('sepa.debitCount', { count: batch.debitCount })}`}
          {batch.returnedCount > 0 && (
            <AppText variant="caption" weight="semibold" color="danger">
              {` · ${t('sepa.batches.returnedCount', { count: batch.returnedCount })}`}
            </AppText>
          )}
        </>
      }
      trailing={<BatchBadge batch={batch} />}
      onPress={() => router.push(`/direct-debits/batches/${batch.id}`)}
    />
  );
}
