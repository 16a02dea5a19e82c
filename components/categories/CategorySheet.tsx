import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/accounts/PhotoField';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Sheet } from '@/components/ui/Sheet';
import { categoryColors } from '@/constants/theme';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  type CategoryResponse,
} from '@/services/api/generated';
import { ColorChoices } from './ColorChoices';

type Props = {
  /** Undefined creates a category, in a colour that `categories` do not use yet. */
  category?: CategoryResponse;
  categories: CategoryResponse[];
  isOpen: boolean;
  onClose: () => void;
  onCreated?: (category: CategoryResponse) => void;
};

export function CategorySheet(props: Props) {
  const { t } = useTranslation();
  const title = t(props.category ? 'planning.categories.edit' : 'planning.categories.new');
  return (
    <Sheet title={title} isOpen={props.isOpen} onClose={props.onClose}>
      <CategoryForm key={props.category?.id} {...props} />
    </Sheet>
  );
}

function CategoryForm({ category, categories, onClose, onCreated }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const unusedColor = categoryColors.find((color) =>
    categories.every((other) => other.color !== color),
  );
  const form = useForm({
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? unusedColor ?? categoryColors[0],
    },
  });
  const { field: colorField } = useController({ control: form.control, name: 'color' });

  const [submit, isSaving] = useFormSubmit(form, async (values) => {
    if (category) {
      await updateCategory({ categoryId: category.id, updateCategoryRequest: values }).unwrap();
    } else {
      const createdCategory = await sendWithKey(JSON.stringify(values), (key) =>
        createCategory({ 'Idempotency-Key': key, createCategoryRequest: values }).unwrap(),
      );
      onCreated?.(createdCategory);
    }
    showToast(t('planning.categories.saved'));
    onClose();
  });

  async function archiveCategory(categoryId: string) {
    await updateCategory({ categoryId, updateCategoryRequest: { archived: true } }).unwrap();
    showToast(t('planning.categories.archivedToast'));
    onClose();
  }

  return (
    <>
      {category && (
        <PhotoField
          owner={{ kind: 'category', id: category.id }}
          name={category.name}
          photoUrl={category.photoUrl}
        />
      )}
      <FormTextField
        form={form}
        name="name"
        label={t('planning.categories.name')}
        placeholder={t('planning.categories.nameExample')}
        rules={rules.text(40)}
        returnKeyType="done"
      />
      <ColorChoices value={colorField.value} onChange={colorField.onChange} />
      <WriteButton
        label={t('common.actions.save')}
        isBusy={isSaving}
        onPress={submit}
        className="mt-2"
      />
      {category && (
        <WriteButton
          variant="secondary"
          icon="archive"
          label={t('planning.categories.archive')}
          onPress={() => archiveCategory(category.id)}
        />
      )}
    </>
  );
}
