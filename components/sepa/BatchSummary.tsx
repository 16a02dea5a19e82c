import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BatchActions } from '@/hooks/sepa/useBatchActions';
import { useIsOffline } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useWriteAction } from '@/hooks/useWriteAction';
import type { BatchResponse } from '@/services/api/generated';
import { StepsCard } from './StepsCard';

type Props = { batch: BatchResponse; actions: BatchActions };

/** Where a batch stands and what the coach can do with it, above its debits. */
export function BatchSummary({ batch, actions }: Props) {
  const { t } = useTranslation();
  if (batch.status === 'unsent') return <UnsentSummary batch={batch} actions={actions} />;
  if (batch.status === 'sent') return <SentSummary batch={batch} actions={actions} />;
  return <Notice message={t('sepa.batch.closedMessage')} />;
}

function WriteRow(props: {
  icon: 'trash-2' | 'download' | 'x-circle';
  title: string;
  subtitle: string;
  onPress: () => Promise<void>;
}) {
  const isOffline = useIsOffline();
  const [runAction, isBusy] = useWriteAction(props.onPress);
  return <ListRow {...props} onPress={runAction} isDisabled={isOffline || isBusy} />;
}

function UnsentSummary({ batch, actions }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const steps = [
    {
      title: t('sepa.batch.share'),
      detail: t('sepa.batch.shareDetail'),
      isDone: actions.hasSharedFile,
    },
    {
      title: t('sepa.batch.upload'),
      detail: t('sepa.batch.uploadDetail', { date: formatDate(batch.uploadDeadline, 'full') }),
    },
    { title: t('sepa.batch.markSent'), detail: t('sepa.batch.markSentDetail') },
  ];
  return (
    <>
      {batch.isOutdated ? (
        <Notice
          tone="warning"
          title={t('sepa.batch.outdatedTitle')}
          message={t('sepa.batch.outdatedMessage')}
        />
      ) : (
        <StepsCard steps={steps} />
      )}
      <RowGroup>
        <WriteRow
          icon="trash-2"
          title={t('sepa.batch.discard')}
          subtitle={t('sepa.batch.releaseDetail')}
          onPress={actions.discardBatch}
        />
      </RowGroup>
      <SectionTitle title={t('sepa.batch.debits')} />
    </>
  );
}

function SentSummary({ batch, actions }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, getToday } = useFormatters();
  const formatStepDate = (date: string | null) => (date ? formatDate(date, 'full') : '');
  const steps = [
    { title: t('sepa.batch.sentStep'), detail: formatStepDate(batch.sentAt), isDone: true },
    {
      title: t('sepa.batch.collectionStep'),
      detail: formatStepDate(batch.collectionDate),
      isDone: batch.collectionDate <= getToday(),
    },
    {
      title: t('sepa.batch.settlementStep'),
      detail: formatStepDate(batch.settlesAt),
      isDone: batch.isSettled,
    },
  ];
  const netTotal = batch.returnedCount > 0 && (
    <>
      <AppText variant="label" className="shrink">
        {t('sepa.batch.afterReturns')}
      </AppText>
      <AppText variant="heading">{formatMoney(batch.totalCents - batch.returnedCents)}</AppText>
    </>
  );
  return (
    <>
      <StepsCard steps={steps} footer={netTotal} />
      <RowGroup>
        <WriteRow
          icon="download"
          title={t('sepa.batch.shareAgain')}
          subtitle={t('sepa.batch.shareAgainDetail')}
          onPress={actions.shareFile}
        />
        {!batch.isSettled && (
          <WriteRow
            icon="x-circle"
            title={t('sepa.batch.reject')}
            subtitle={t('sepa.batch.releaseDetail')}
            onPress={actions.rejectBatch}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('sepa.batch.debits')} />
      <AppText variant="caption" color="textMuted" className="-mt-2.5">
        {t('sepa.batch.debitsHint')}
      </AppText>
    </>
  );
}
