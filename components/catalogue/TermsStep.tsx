import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFieldRules } from '@/hooks/useFieldRules';
import type { CategoryResponse } from '@/services/api/generated';
import { bindField, type ProductFields, type ProductForm } from './productForm';

const BILLING_PERIODS = ['month', 'week'] as const;
const MAX_CREDITS = 200;
const MAX_VALIDITY_DAYS = 730;

type Props = { form: ProductForm; fields: ProductFields; categories: CategoryResponse[] };

export function TermsStep({ form, fields, categories }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const isSubscription = fields.type === 'subscription';
  return (
    <>
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="price"
          className="flex-1"
          label={t('shop.editor.price')}
          prefix="€"
          keyboardType="decimal-pad"
          maxLength={16}
          nextField={isSubscription ? undefined : 'validityDays'}
          rules={rules.price()}
        />
        {isSubscription ? (
          <SelectField
            {...bindField(form, fields, 'billingPeriod')}
            className="flex-1"
            label={t('shop.editor.billedEvery')}
            options={BILLING_PERIODS.map((value) => ({
              value,
              label: t(`shop.editor.periods.${value}`),
            }))}
          />
        ) : (
          <FormTextField
            form={form}
            name="validityDays"
            className="flex-1"
            label={t('shop.editor.validityDays')}
            keyboardType="number-pad"
            maxLength={4}
            selectTextOnFocus
            nextField={fields.type === 'pack' ? 'credits' : undefined}
            rules={rules.integer(1, MAX_VALIDITY_DAYS)}
          />
        )}
      </View>
      {fields.type === 'pack' && (
        <FormTextField
          form={form}
          name="credits"
          label={t('shop.editor.credits')}
          keyboardType="number-pad"
          maxLength={4}
          selectTextOnFocus
          rules={rules.integer(1, MAX_CREDITS)}
        />
      )}
      {isSubscription && (
        <RowGroup>
          <SwitchRow
            {...bindField(form, fields, 'isUnlimited')}
            title={t('shop.product.unlimited')}
          />
          {!fields.isUnlimited && (
            <Stepper
              {...bindField(form, fields, 'creditsPerPeriod')}
              title={t(`shop.editor.creditsPer.${fields.billingPeriod}`)}
              min={1}
              max={MAX_CREDITS}
            />
          )}
        </RowGroup>
      )}
      <CategoryChips {...bindField(form, fields, 'categoryIds')} categories={categories} />
    </>
  );
}

type CategoryChipsProps = {
  categories: CategoryResponse[];
  value: string[];
  onChange: (categoryIds: string[]) => void;
};

function CategoryChips({ categories, value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const listedCategories = categories.filter(({ id, archived }) => !archived || value.includes(id));
  const toggleCategory = (id: string) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <FieldFrame label={t('shop.product.validFor')}>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label={t('shop.product.allClasses')}
          isSelected={value.length === 0}
          onPress={() => onChange([])}
        />
        {listedCategories.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            dotColor={color}
            isSelected={value.includes(id)}
            onPress={() => toggleCategory(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
