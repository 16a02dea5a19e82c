import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ClosedStudioState } from '@/components/accounts/ClosedStudioState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStudio } from '@/hooks/useAccount';

export function EmptySchedule() {
  const { t } = useTranslation();
  const { isClosed } = useStudio();
  if (isClosed) return <ClosedStudioState />;
  return (
    <EmptyState
      icon="calendar"
      title={t('booking.schedule.emptyTitle')}
      message={t('booking.schedule.emptyMessage')}
      action={
        <Button
          label={t('booking.schedule.emptyAction')}
          onPress={() => router.navigate('/shop')}
        />
      }
    />
  );
}
