import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductStatusBadge } from '@/components/catalogue/ProductStatusBadge';
import { WriteButton } from '@/components/form/WriteButton';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { ProductCard, ProductCardsSkeleton } from '@/components/shop/ProductCard';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStudio } from '@/hooks/useAccount';
import {
  useListCategoriesQuery,
  useListProductsQuery,
  type ProductResponse,
} from '@/services/api/generated';
import { flattenGroups, PRODUCT_TYPES } from '@/utils/products';

const GROUPS = ['draft', ...PRODUCT_TYPES, 'archived'] as const;

function getGroup({ status, type }: ProductResponse) {
  return status === 'published' ? type : status;
}

export default function CatalogueScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  const query = useListProductsQuery({ studioId: studio.id });
  const { currentData: categories } = useListCategoriesQuery({ studioId: studio.id });
  const categoryCount = categories?.items.filter(({ archived }) => !archived).length;
  const newProductButton = {
    icon: 'plus',
    label: t('shop.editor.newTitle'),
    onPress: () => router.push('/product-editor'),
  } as const;

  return (
    <Screen
      header={<TabHeader overline={studio.name} title={t('common.tabs.catalogue')} />}
      floatingAction={
        Boolean(query.currentData?.items.length) && (
          <WriteButton variant="inverse" {...newProductButton} />
        )
      }
    >
      <QueryState query={query} skeleton={<ProductCardsSkeleton />}>
        {({ items }) => (
          <ListBody
            data={flattenGroups(GROUPS, items, getGroup)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            header={
              <RowGroup>
                <ListRow
                  icon="tag"
                  title={t('shop.catalogue.categories')}
                  subtitle={
                    categoryCount === 0
                      ? t('shop.catalogue.noCategories')
                      : categoryCount && t('shop.catalogue.categoryCount', { count: categoryCount })
                  }
                  onPress={() => router.push('/categories')}
                />
              </RowGroup>
            }
            empty={
              <EmptyState
                icon="shopping-bag"
                title={t('shop.catalogue.empty')}
                message={t('shop.catalogue.emptyMessage')}
                action={<WriteButton {...newProductButton} />}
              />
            }
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionTitle title={t(`shop.groups.${item}`)} />
              ) : (
                <ProductCard
                  product={item}
                  badge={<ProductStatusBadge status={item.status} />}
                  onPress={() => router.push(`/products/${item.id}`)}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
