import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStudio } from '@/hooks/useAccount';

export function EmptySchedule() {
  const { t } = useTranslation();
  const { isClosed } = useStudio();
  return (
    <EmptyState
      icon="calendar"
      title={t('booking.schedule.emptyTitle')}
      message={t(isClosed ? 'booking.schedule.studioClosed' : 'booking.schedule.emptyMessage')}
      action={
        isClosed ? (
          <Button label={t('common.tabs.account')} onPress={() => router.navigate('/account')} />
        ) : (
          <Button
            label={t('booking.schedule.emptyAction')}
            onPress={() => router.navigate('/shop')}
          />
        )
      }
    />
  );
}
