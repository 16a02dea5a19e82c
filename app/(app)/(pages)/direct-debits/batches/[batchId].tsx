import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BatchScreen } from '@/components/sepa/BatchScreen';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetSepaBatchQuery } from '@/services/api/generated';

export default function BatchRoute() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useGetSepaBatchQuery({ batchId });

  // A loaded batch also fills the header and the footer.
  if (query.currentData) return <BatchScreen batch={query.currentData} />;
  return (
    <Screen header={<ScreenHeader title={t('sepa.batch.title')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
