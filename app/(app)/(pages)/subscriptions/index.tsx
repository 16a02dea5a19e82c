import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SubscriptionCard } from '@/components/billing/SubscriptionCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { useListMySubscriptionsQuery, type SubscriptionResponse } from '@/services/api/generated';
import { hasEnded } from '@/utils/subscriptions';

function renderCard(subscription: SubscriptionResponse) {
  return <SubscriptionCard key={subscription.id} subscription={subscription} />;
}

export default function SubscriptionsRoute() {
  const { t } = useTranslation();
  const query = useListMySubscriptionsQuery({ studioId: useStudio().id });

  return (
    <Screen header={<ScreenHeader title={t('billing.list.title')} />}>
      <QueryState query={query} skeleton={<CardsSkeleton count={2} />}>
        {({ items }) => (
          <ScrollBody>
            {items.length === 0 && (
              <EmptyState
                icon="refresh-cw"
                title={t('billing.list.emptyTitle')}
                message={t('billing.list.emptyMessage')}
                action={
                  <Button
                    label={t('billing.visitShop')}
                    onPress={() => router.dismissTo('/shop')}
                  />
                }
              />
            )}
            {items.filter((subscription) => !hasEnded(subscription)).map(renderCard)}
            {items.some(hasEnded) && <SectionTitle title={t('billing.list.ended')} />}
            {items.filter(hasEnded).map(renderCard)}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
