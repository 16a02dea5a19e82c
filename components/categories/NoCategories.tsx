import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoCategories({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="tag"
      title={t('planning.categories.emptyTitle')}
      message={t('planning.categories.emptyMessage')}
      action={<WriteButton icon="plus" label={t('planning.categories.new')} onPress={onCreate} />}
    />
  );
}
