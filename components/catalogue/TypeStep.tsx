import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { useFieldRules } from '@/hooks/useFieldRules';
import { bindField, type ProductFields, type ProductForm } from './productForm';

const TYPES = ['pack', 'subscription', 'single'] as const;

type Props = { form: ProductForm; fields: ProductFields; isTypeFixed: boolean };

export function TypeStep({ form, fields, isTypeFixed }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <View className="gap-4">
      <SelectField
        {...bindField(form, fields, 'type')}
        label={t('shop.editor.type')}
        options={TYPES.map((value) => ({ value, label: t(`shop.types.${value}.name`) }))}
        hint={t(
          isTypeFixed ? 'shop.errors.product_type_fixed' : `shop.types.${fields.type}.description`,
        )}
        isDisabled={isTypeFixed}
      />
      <FormTextField
        form={form}
        name="name"
        label={t('shop.editor.name')}
        placeholder={t(`shop.types.${fields.type}.example`)}
        autoCapitalize="sentences"
        nextField="description"
        rules={rules.text(60)}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('shop.editor.description')}
        placeholder={t('shop.editor.descriptionPlaceholder')}
        multiline
        rules={rules.text(2000, { isOptional: true })}
      />
    </View>
  );
}
