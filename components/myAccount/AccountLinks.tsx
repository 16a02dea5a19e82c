import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubscriptionBadge } from '@/components/billing/SubscriptionBadge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatMethodLabel } from '@/hooks/shop/usePaymentTexts';
import { useStudio } from '@/hooks/useAccount';
import { useListMySubscriptionsQuery, useListPaymentMethodsQuery } from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';

type Props = { upcomingCount: number; hasMoreUpcoming: boolean };

export function AccountLinks({ upcomingCount, hasMoreUpcoming }: Props) {
  const { t } = useTranslation();
  const studioId = useStudio().id;
  const subscriptions = useListMySubscriptionsQuery({ studioId }).currentData?.items;
  const methods = useListPaymentMethodsQuery({ studioId }).currentData?.items;
  const liveSubscription = subscriptions?.find((subscription) => !hasEnded(subscription));
  const defaultMethod = methods?.find(({ isDefault }) => isDefault);
  const total = `${upcomingCount}${hasMoreUpcoming ? '+' : ''}`;

  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={t('booking.bookings.title')}
        subtitle={upcomingCount > 0 && t('booking.account.upcomingCount', { total })}
        onPress={() => router.push('/bookings')}
      />
      <ListRow
        icon="refresh-cw"
        title={t('booking.account.subscriptions')}
        trailing={liveSubscription && <SubscriptionBadge subscription={liveSubscription} />}
        onPress={() => router.push('/subscriptions')}
      />
      <ListRow
        icon="file-text"
        title={t('booking.account.purchases')}
        onPress={() => router.push('/purchases')}
      />
      <ListRow
        icon="credit-card"
        title={t('booking.account.paymentMethods')}
        subtitle={defaultMethod && formatMethodLabel(defaultMethod)}
        onPress={() => router.push('/payment-methods')}
      />
      <ListRow
        icon="user"
        title={t('booking.account.profile')}
        onPress={() => router.push('/profile')}
      />
    </RowGroup>
  );
}
