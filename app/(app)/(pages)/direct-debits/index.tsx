import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CreateBatchButton } from '@/components/sepa/CreateBatchButton';
import { DebitsOverview } from '@/components/sepa/DebitsOverview';
import { SetupIntro } from '@/components/sepa/SetupIntro';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetReadyDebitsQuery, useGetSepaSetupQuery } from '@/services/api/generated';

export default function DirectDebitsScreen() {
  const { t } = useTranslation();
  const setupQuery = useGetSepaSetupQuery();
  const readyQuery = useGetReadyDebitsQuery();

  function renderFooter() {
    if (setupQuery.currentData?.creditor === null) {
      const openSetup = () => router.push('/direct-debits/setup');
      return <Button label={t('sepa.intro.action')} onPress={openSetup} />;
    }
    if (!readyQuery.currentData?.count) return null;
    return <CreateBatchButton onCreated={(id) => router.push(`/direct-debits/batches/${id}`)} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('sepa.title')} />} footer={renderFooter()}>
      <QueryState query={setupQuery}>
        {({ creditor }) =>
          creditor ? (
            <QueryState query={readyQuery}>
              {(ready) => <DebitsOverview creditor={creditor} ready={ready} />}
            </QueryState>
          ) : (
            <SetupIntro />
          )
        }
      </QueryState>
    </Screen>
  );
}
