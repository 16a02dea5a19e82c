import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ClosedStudioState } from '@/components/accounts/ClosedStudioState';
import { ListBody } from '@/components/layout/ListBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useIntendedClass } from '@/hooks/shop/useIntendedClass';
import { useStudio } from '@/hooks/useAccount';
import type { ProductResponse, PurchaseBlock } from '@/services/api/generated';
import { findBestValueId, flattenGroups, PRODUCT_TYPES } from '@/utils/products';
import { ProductCard } from './ProductCard';

type Props = { products: ProductResponse[]; eventId?: string };

/** With `eventId`, lists only the products that are valid for that class. */
export function ShopList({ products, eventId }: Props) {
  const { t } = useTranslation();
  const { coachName, isClosed } = useStudio();
  const intendedClass = useIntendedClass(eventId);
  const listedProducts = products.filter(
    ({ categoryIds }) =>
      !intendedClass || categoryIds.length === 0 || categoryIds.includes(intendedClass.categoryId),
  );
  const bestValueId = findBestValueId(listedProducts.filter((product) => !product.purchaseBlock));

  return (
    <ListBody
      data={flattenGroups(PRODUCT_TYPES, listedProducts, ({ type }) => type)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      header={intendedClass && <ClassFilter title={intendedClass.title} />}
      empty={
        isClosed ? (
          <ClosedStudioState />
        ) : (
          <EmptyState
            icon="shopping-bag"
            title={t(intendedClass ? 'shop.store.emptyForClass' : 'shop.store.empty')}
            message={t('shop.store.emptyMessage', { coachName })}
            action={
              <Button
                label={t('shop.store.openSchedule')}
                onPress={() => router.navigate('/schedule')}
              />
            }
          />
        )
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle title={t(`shop.groups.${item}`)} />
        ) : (
          <ProductCard
            product={item}
            isBestValue={item.id === bestValueId}
            badge={item.purchaseBlock && <BlockBadge block={item.purchaseBlock} />}
            onPress={() => router.push({ pathname: `/products/${item.id}`, params: { eventId } })}
          />
        )
      }
    />
  );
}

function ClassFilter({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={t('shop.store.validForClass')}
        control={
          <Button
            variant="link"
            size="small"
            label={t('shop.store.showAll')}
            onPress={() => router.setParams({ eventId: undefined })}
          />
        }
      />
    </RowGroup>
  );
}

function BlockBadge({ block: { reason } }: { block: PurchaseBlock }) {
  const { t } = useTranslation();
  const isPending = reason === 'payment_pending';
  return (
    <StatusBadge
      label={t(`shop.blocks.${reason}.badge`)}
      tone={isPending ? 'warning' : 'success'}
      icon={isPending ? 'clock' : 'check'}
    />
  );
}
