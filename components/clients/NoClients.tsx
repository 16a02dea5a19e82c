import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoClients({ search }: { search: string }) {
  const { t } = useTranslation();
  if (search) {
    return (
      <EmptyState
        icon="search"
        title={t('clients.list.noMatchTitle')}
        message={t('clients.list.noMatchMessage', { search })}
      />
    );
  }
  return (
    <EmptyState
      icon="users"
      title={t('clients.list.emptyTitle')}
      message={t('clients.list.emptyMessage')}
      action={
        <>
          <Button
            icon="upload"
            label={t('clients.list.import')}
            onPress={() => router.push('/import-clients')}
          />
          <Button
            variant="link"
            label={t('clients.list.share')}
            onPress={() => router.push('/share-studio')}
          />
        </>
      }
    />
  );
}
