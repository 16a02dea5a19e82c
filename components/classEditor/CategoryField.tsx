import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategorySheet } from '@/components/categories/CategorySheet';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import type { CategoryResponse } from '@/services/api/generated';
import type { ClassFormValues } from '@/services/planning/classForm';

type Props = { form: UseFormReturn<ClassFormValues>; categories: CategoryResponse[] };

export function CategoryField({ form, categories }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'categoryId' });
  const findCategory = (categoryId: string) => categories.find(({ id }) => id === categoryId);
  const options = categories
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name }) => ({ value: id, label: name }));

  /** The title follows the category until the coach writes their own. */
  function selectCategory(category: CategoryResponse | undefined) {
    if (!category) return;
    if (form.getValues('title') === findCategory(field.value)?.name) {
      form.setValue('title', category.name);
    }
    field.onChange(category.id);
  }

  return (
    <View className={`flex-row gap-3 ${fieldState.error ? 'items-center' : 'items-end'}`}>
      <SelectField
        label={t('planning.editor.category')}
        options={options}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(categoryId) => selectCategory(findCategory(categoryId))}
        className="flex-1"
      />
      <View className="pb-1">
        <IconButton
          variant="tinted"
          icon="plus"
          label={t('planning.categories.new')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <CategorySheet
        categories={categories}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onCreated={selectCategory}
      />
    </View>
  );
}
