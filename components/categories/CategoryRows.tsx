import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/hooks/useToast';
import { useUpdateCategoryMutation, type CategoryResponse } from '@/services/api/generated';

type Props = { categories: CategoryResponse[] };

function CategoryTile({ category }: { category: CategoryResponse }) {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-field"
      style={{ backgroundColor: category.color }}
    >
      {category.photoUrl ? (
        <Avatar name={category.name} photoUrl={category.photoUrl} size={38} />
      ) : (
        <Icon name={category.archived ? 'archive' : 'tag'} color="white" />
      )}
    </View>
  );
}

export function ActiveCategoryRows({
  categories,
  onEdit,
}: Props & { onEdit: (id: string) => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          title={category.name}
          subtitle={
            category.classCount > 0
              ? t('planning.categories.classCount', { count: category.classCount })
              : t('planning.categories.noClasses')
          }
          leading={<CategoryTile category={category} />}
          onPress={() => onEdit(category.id)}
        />
      ))}
    </RowGroup>
  );
}

export function SortableCategoryRows({
  categories,
  onChange,
}: Props & { onChange: (categories: CategoryResponse[]) => void }) {
  const { t } = useTranslation();

  function moveCategory(category: CategoryResponse, targetIndex: number) {
    const others = categories.filter(({ id }) => id !== category.id);
    onChange([...others.slice(0, targetIndex), category, ...others.slice(targetIndex)]);
  }

  return (
    <RowGroup>
      {categories.map((category, index) => (
        <ListRow
          key={category.id}
          title={category.name}
          leading={
            <View className="h-8 w-1.5 rounded-full" style={{ backgroundColor: category.color }} />
          }
          control={
            <View className="flex-row gap-1.5">
              <IconButton
                variant="tinted"
                icon="arrow-up"
                label={t('planning.categories.moveUp', { name: category.name })}
                isDisabled={index === 0}
                onPress={() => moveCategory(category, index - 1)}
              />
              <IconButton
                variant="tinted"
                icon="arrow-down"
                label={t('planning.categories.moveDown', { name: category.name })}
                isDisabled={index === categories.length - 1}
                onPress={() => moveCategory(category, index + 1)}
              />
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

export function ArchivedCategoryRows({ categories }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateCategory] = useUpdateCategoryMutation();

  async function restoreCategory(categoryId: string) {
    await updateCategory({ categoryId, updateCategoryRequest: { archived: false } }).unwrap();
    showToast(t('planning.categories.restored'));
  }

  return (
    <RowGroup>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          title={category.name}
          leading={<CategoryTile category={category} />}
          control={
            <WriteButton
              variant="link"
              size="small"
              label={t('planning.categories.restore')}
              accessibilityLabel={`${t('planning.categories.restore')}: ${category.name}`}
              onPress={() => restoreCategory(category.id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
