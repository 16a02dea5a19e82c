import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/hooks/useAccount';

/** Replaces the Schedule and the Shop of a studio whose coach deleted their account. */
export function ClosedStudioState() {
  const { t } = useTranslation();
  const hasOpenStudio = useAccount().studios.some(({ isClosed }) => !isClosed);
  return (
    <EmptyState
      icon="moon"
      title={t('accounts.studios.closedTitle')}
      message={t('accounts.studios.closedMessage')}
      action={
        <Button
          label={t(hasOpenStudio ? 'accounts.studios.title' : 'accounts.studios.joinAnother')}
          onPress={() => router.push(hasOpenStudio ? '/studios' : '/join-studio')}
        />
      }
    />
  );
}
