import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductActions } from '@/components/catalogue/ProductActions';
import { PRODUCT_STATUS_TONES } from '@/components/catalogue/ProductStatusBadge';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ProductHeadline } from '@/components/shop/ProductHeadline';
import { ProductTerms } from '@/components/shop/ProductTerms';
import { PurchaseBlockButton } from '@/components/shop/PurchaseBlockButton';
import { Notice } from '@/components/ui/Notice';
import { getVisibleData, QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccount } from '@/hooks/useAccount';
import { useGetProductQuery, type ProductResponse } from '@/services/api/generated';

export default function ProductDetailScreen() {
  const { t } = useTranslation();
  const { productId, eventId } = useLocalSearchParams<{ productId: string; eventId?: string }>();
  const isCoach = useAccount().user.role === 'coach';
  const query = useGetProductQuery({ productId });
  const shownProduct = getVisibleData(query);

  function renderAction({ purchaseBlock }: ProductResponse) {
    if (purchaseBlock) return <PurchaseBlockButton block={purchaseBlock} eventId={eventId} />;
    return isCoach ? (
      <WriteButton
        icon="edit-2"
        label={t('shop.editor.editTitle')}
        onPress={() => router.push({ pathname: '/product-editor', params: { productId } })}
      />
    ) : (
      <WriteButton
        label={t('shop.store.buy')}
        onPress={() => router.push({ pathname: `/checkout/${productId}`, params: { eventId } })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('shop.product.title')} />}
      footer={shownProduct && renderAction(shownProduct)}
    >
      <QueryState query={query}>
        {(product) => (
          <ScrollBody>
            {isCoach && (
              <Notice
                tone={PRODUCT_STATUS_TONES[product.status]}
                icon={product.status === 'published' ? 'eye' : 'eye-off'}
                message={t(`shop.statuses.${product.status}.description`)}
              />
            )}
            <ProductHeadline product={product} />
            <SectionTitle title={t('shop.terms.title')} />
            <ProductTerms product={product} />
            {isCoach && (
              <>
                <SectionTitle title={t('shop.catalogue.manage')} />
                <ProductActions product={product} />
              </>
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
