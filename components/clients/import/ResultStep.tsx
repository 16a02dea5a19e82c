import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ImportCounts } from '@/services/api/generated';

export function ResultStep({ result }: { result: ImportCounts }) {
  const { t } = useTranslation();
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);
  const counts = [
    { label: t('clients.import.result.newClients'), count: result.newClientCount },
    { label: t('clients.import.result.existingClients'), count: result.existingClientCount },
    { label: t('clients.import.result.credits'), count: result.creditCount },
    { label: t('clients.import.result.invitations'), count: result.invitationCount },
    { label: t('clients.import.result.skippedRows'), count: result.invalidRowCount },
  ].filter(({ count }) => count > 0);

  return (
    <Screen
      header={<ScreenHeader title={t('clients.import.title')} />}
      footer={
        <Button
          label={t('clients.import.result.action')}
          onPress={() => router.dismissTo('/clients')}
        />
      }
    >
      <FormBody>
        <View>
          <EmptyState
            icon="check"
            title={t('clients.import.result.title')}
            message={t('clients.import.result.message')}
          />
        </View>
        <Card className="gap-2.5">
          {counts.map(({ label, count }) => (
            <DetailRow key={label} label={label} value={String(count)} />
          ))}
        </Card>
      </FormBody>
    </Screen>
  );
}
