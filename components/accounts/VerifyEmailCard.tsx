import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';

export function VerifyEmailCard() {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (user.isEmailVerified) return null;
  return (
    <RowGroup>
      <ListRow
        icon="mail"
        tone="warning"
        title={t('accounts.verify.title')}
        subtitle={t(`accounts.verify.${user.role}Reason`)}
        onPress={() => router.push('/verify-email')}
      />
    </RowGroup>
  );
}
