import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getErrorCode } from '@/services/api/errors';
import { useGetProductQuery } from '@/services/api/generated';

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const { productId, eventId } = useLocalSearchParams<{ productId: string; eventId?: string }>();
  const query = useGetProductQuery({ productId });
  const header = <ScreenHeader title={t('shop.checkout.title')} />;

  if (query.currentData && getErrorCode(query.error) !== 'not_found') {
    return <CheckoutForm header={header} product={query.currentData} eventId={eventId} />;
  }
  return (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
