import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntitlementDetail } from '@/components/booking/EntitlementDetail';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useGetEntitlementQuery } from '@/services/api/generated';
import { goToTab } from '@/utils/tabNavigation';

export default function EntitlementScreen() {
  const { t } = useTranslation();
  const { entitlementId } = useLocalSearchParams<{ entitlementId: string }>();
  const query = useGetEntitlementQuery({ entitlementId });
  const canBook = useAccount().user.role === 'client' && query.currentData?.unusableReason === null;

  return (
    <Screen
      header={<ScreenHeader title={t('booking.credits.title')} />}
      footer={
        canBook && (
          <Button label={t('booking.actions.findClass')} onPress={() => goToTab('/schedule')} />
        )
      }
    >
      <QueryState query={query}>
        {(entitlement) => <EntitlementDetail entitlement={entitlement} />}
      </QueryState>
    </Screen>
  );
}
