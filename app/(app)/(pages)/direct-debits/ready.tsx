import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CreateBatchButton } from '@/components/sepa/CreateBatchButton';
import { DebitList } from '@/components/sepa/DebitList';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetReadyDebitsQuery } from '@/services/api/generated';

export default function ReadyDebitsScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeCollection } = useSepaTexts();
  const { currentData: ready } = useGetReadyDebitsQuery();

  const header = (
    <ScreenHeader title={t('sepa.ready.title')}>
      {ready?.collectionDate && (
        <HeaderTitle
          title={formatMoney(ready.totalCents)}
          subtitle={describeCollection(ready.count, ready.collectionDate)}
        />
      )}
    </ScreenHeader>
  );
  const footer = ready?.collectionDate && (
    <CreateBatchButton onCreated={(id) => router.replace(`/direct-debits/batches/${id}`)} />
  );
  const empty = (
    <EmptyState icon="check" title={t('sepa.ready.none')} message={t('sepa.ready.noneDetail')} />
  );

  return (
    <Screen header={header} footer={footer}>
      <DebitList empty={empty} />
    </Screen>
  );
}
