import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import { Screen } from '@/components/layout/Screen';
import { getVisibleData, QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetProductQuery } from '@/services/api/generated';

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const { productId, eventId } = useLocalSearchParams<{ productId: string; eventId?: string }>();
  const query = useGetProductQuery({ productId });
  const header = <ScreenHeader title={t('shop.checkout.title')} />;

  const product = getVisibleData(query);
  if (product) {
    return <CheckoutForm header={header} product={product} eventId={eventId} />;
  }
  return (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
