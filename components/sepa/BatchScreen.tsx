import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBatchActions, type BatchActions } from '@/hooks/sepa/useBatchActions';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { BatchResponse } from '@/services/api/generated';
import { BatchBadge } from './BatchRow';
import { BatchSummary } from './BatchSummary';
import { DebitList } from './DebitList';

export function BatchScreen({ batch }: { batch: BatchResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeCollection } = useSepaTexts();
  const actions = useBatchActions(batch);

  const header = (
    <ScreenHeader title={t('sepa.batch.title')}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <HeaderTitle title={formatMoney(batch.totalCents)} />
          <BatchBadge batch={batch} />
        </View>
        <AppText variant="label" color="headerMuted">
          {describeCollection(batch.debitCount, batch.collectionDate)}
        </AppText>
      </View>
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      footer={batch.status === 'unsent' && <SendButtons batch={batch} actions={actions} />}
    >
      <DebitList batchId={batch.id} header={<BatchSummary batch={batch} actions={actions} />} />
    </Screen>
  );
}

/** The next step is the primary button. */
function SendButtons({ batch, actions }: { batch: BatchResponse; actions: BatchActions }) {
  const { t } = useTranslation();
  const isSharingNext = !batch.isOutdated && !actions.hasSharedFile;
  return (
    <>
      {!batch.isOutdated && (
        <WriteButton
          icon="share"
          variant={isSharingNext ? undefined : 'secondary'}
          label={t('sepa.batch.share')}
          onPress={actions.shareFile}
        />
      )}
      <WriteButton
        variant={isSharingNext ? 'secondary' : undefined}
        label={t('sepa.batch.markSent')}
        onPress={actions.markSent}
      />
    </>
  );
}
