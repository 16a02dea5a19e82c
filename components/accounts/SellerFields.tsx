import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { useFieldRules } from '@/hooks/useFieldRules';
import { parseVatRate } from '@/utils/vatRates';

export type StudioFormValues = Record<
  'name' | 'address' | 'timezone' | 'legalName' | 'taxNumber' | 'vatRate' | 'vatExemptionText',
  string
>;

/** The studio settings that appear on receipts. */
export function SellerFields({ form }: { form: UseFormReturn<StudioFormValues> }) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const isVatExempt = parseVatRate(useWatch({ control: form.control, name: 'vatRate' })) === 0;
  return (
    <>
      <FormTextField
        form={form}
        name="legalName"
        nextField="taxNumber"
        label={t('accounts.settings.legalName')}
        hint={t('accounts.settings.legalNameHint')}
        rules={rules.text(120, { isOptional: true })}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="taxNumber"
        nextField="vatRate"
        label={t('accounts.settings.taxNumber')}
        rules={rules.text(40, { isOptional: true })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="vatRate"
        label={t('accounts.settings.vatRate')}
        hint={t('accounts.settings.vatRateHint')}
        rules={{
          validate: (text) => parseVatRate(text) !== null || t('accounts.settings.vatRateInvalid'),
        }}
        inputMode="decimal"
        selectTextOnFocus
        trailing={<AppText color="textMuted">%</AppText>}
      />
      {isVatExempt && (
        <FormTextField
          form={form}
          name="vatExemptionText"
          label={t('accounts.settings.vatExemption')}
          hint={t('accounts.settings.vatExemptionHint')}
          rules={rules.text(200, { isOptional: true })}
        />
      )}
    </>
  );
}
