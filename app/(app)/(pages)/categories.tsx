import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActiveCategoryRows,
  ArchivedCategoryRows,
  SortableCategoryRows,
} from '@/components/categories/CategoryRows';
import { CategorySheet } from '@/components/categories/CategorySheet';
import { NoCategories } from '@/components/categories/NoCategories';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useToast } from '@/hooks/useToast';
import {
  useListCategoriesQuery,
  useReorderCategoriesMutation,
  type CategoryResponse,
} from '@/services/api/generated';

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useListCategoriesQuery({ studioId: useStudio().id });
  const [reorderCategories] = useReorderCategoriesMutation();
  const [sheet, setSheet] = useState<{ isOpen: boolean; categoryId?: string }>({ isOpen: false });
  const [draftOrder, setDraftOrder] = useState<CategoryResponse[] | null>(null);
  const categories = query.data?.items ?? [];
  const activeCategories = categories.filter(({ archived }) => !archived);
  const archivedCategories = categories.filter(({ archived }) => archived);
  const openSheet = (categoryId?: string) => setSheet({ isOpen: true, categoryId });
  useDiscardPrompt(
    draftOrder?.some(({ id }, index) => id !== activeCategories[index]?.id) ?? false,
  );

  async function saveOrder(categoryIds: string[]) {
    await reorderCategories({ reorderCategoriesRequest: { categoryIds } }).unwrap();
    await query.refetch();
    showToast(t('planning.categories.orderSaved'));
    setDraftOrder(null);
  }

  const footer = draftOrder ? (
    <WriteButton
      label={t('planning.categories.saveOrder')}
      onPress={() => saveOrder(draftOrder.map(({ id }) => id))}
    />
  ) : (
    <WriteButton icon="plus" label={t('planning.categories.new')} onPress={openSheet} />
  );
  const reorderButton = (
    <WriteButton
      variant="link"
      size="small"
      label={t(draftOrder ? 'common.actions.cancel' : 'planning.categories.reorder')}
      onPress={() => setDraftOrder(draftOrder ? null : activeCategories)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('planning.categories.title')} />}
      footer={activeCategories.length > 0 && footer}
    >
      <QueryState query={query} skeleton={<RowsSkeleton count={4} />}>
        {() => (
          <ScrollBody>
            {activeCategories.length === 0 ? (
              <NoCategories onCreate={openSheet} />
            ) : (
              <>
                <SectionTitle
                  title={t('planning.categories.active')}
                  action={activeCategories.length > 1 && reorderButton}
                />
                {draftOrder ? (
                  <SortableCategoryRows categories={draftOrder} onChange={setDraftOrder} />
                ) : (
                  <ActiveCategoryRows categories={activeCategories} onEdit={openSheet} />
                )}
              </>
            )}
            {archivedCategories.length > 0 && !draftOrder && (
              <>
                <SectionTitle title={t('planning.categories.archived')} />
                <ArchivedCategoryRows categories={archivedCategories} />
              </>
            )}
          </ScrollBody>
        )}
      </QueryState>
      <CategorySheet
        category={categories.find(({ id }) => id === sheet.categoryId)}
        categories={activeCategories}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </Screen>
  );
}
