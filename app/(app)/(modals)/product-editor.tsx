import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductEditor } from '@/components/catalogue/ProductEditor';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetProductQuery } from '@/services/api/generated';

export default function ProductEditorScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const query = useGetProductQuery(productId ? { productId } : skipToken);

  if (!productId || query.currentData) return <ProductEditor product={query.currentData} />;
  return (
    <Screen header={<ScreenHeader title={t('shop.editor.editTitle')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
