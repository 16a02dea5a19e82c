import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          icon="compass"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={
            <Button label={t('common.notFound.action')} onPress={() => router.replace('/')} />
          }
        />
      </ScrollView>
    </Screen>
  );
}
