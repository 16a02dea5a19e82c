import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { InboxButton } from '@/components/notifications/InboxButton';
import { ProductCardsSkeleton } from '@/components/shop/ProductCard';
import { ShopList } from '@/components/shop/ShopList';
import { QueryState } from '@/components/ui/QueryState';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useStudio } from '@/hooks/useAccount';
import { useListProductsQuery } from '@/services/api/generated';

export default function ShopScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const studio = useStudio();
  const query = useListProductsQuery({ studioId: studio.id });
  return (
    <Screen
      header={
        <TabHeader overline={studio.name} title={t('common.tabs.shop')} actions={<InboxButton />} />
      }
    >
      <QueryState query={query} skeleton={<ProductCardsSkeleton />}>
        {({ items }) => <ShopList products={items} eventId={eventId} />}
      </QueryState>
    </Screen>
  );
}
