import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntitlementCard } from '@/components/booking/EntitlementCard';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useStudio } from '@/hooks/useAccount';
import type { EntitlementResponse } from '@/services/api/generated';

export function Balances({ entitlements }: { entitlements: EntitlementResponse[] }) {
  const { t } = useTranslation();
  const { isClosed } = useStudio();
  if (isClosed) {
    return (
      <RowGroup>
        <ListRow
          icon="moon"
          title={t('accounts.studios.closedTitle')}
          subtitle={t('accounts.studios.joinAnother')}
          onPress={() => router.push('/join-studio')}
        />
      </RowGroup>
    );
  }
  if (entitlements.length > 0) {
    return entitlements.map((entitlement) => (
      <EntitlementCard key={entitlement.id} entitlement={entitlement} />
    ));
  }
  return (
    <RowGroup>
      <ListRow
        icon="shopping-bag"
        title={t('booking.account.noCredits')}
        subtitle={t('booking.actions.buyProduct')}
        onPress={() => router.navigate('/shop')}
      />
    </RowGroup>
  );
}
