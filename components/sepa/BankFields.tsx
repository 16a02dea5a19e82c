/** The fields that the coach's set-up and the client's mandate share. They need a FormProvider. */
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { SelectField } from '@/components/ui/SelectField';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { textStyles } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useListSepaCountriesQuery } from '@/services/api/generated';
import { findIbanError, getSepaCountry, groupIban } from '@/utils/ibans';

export const EMPTY_BANK_VALUES = {
  iban: '',
  bic: '',
  street: '',
  postalCode: '',
  city: '',
  country: '',
};
export type BankValues = typeof EMPTY_BANK_VALUES;

export const BANK_CODE_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
  maxLength: 60,
} as const;

type IbanFieldProps = {
  hint?: string;
  /** The stored IBAN, which an empty field keeps. */
  maskedIban?: string;
  nextField?: keyof BankValues;
};

export function IbanField({ hint, maskedIban, nextField }: IbanFieldProps) {
  const { t } = useTranslation();
  const form = useFormContext<BankValues>();
  const iban = useWatch({ control: form.control, name: 'iban' });

  function validateIban(text: string) {
    if (text === '') return maskedIban !== undefined || t('common.validation.required');
    const errorCode = findIbanError(text);
    return errorCode === null || t(`sepa.errors.${errorCode}`);
  }

  function suggestCountry() {
    const country = getSepaCountry(form.getValues('iban'));
    if (country && !form.getFieldState('country').isDirty && maskedIban === undefined) {
      form.setValue('country', country);
    }
  }

  return (
    <FormTextField
      {...BANK_CODE_INPUT}
      form={form}
      name="iban"
      label={t('sepa.fields.iban')}
      hint={hint}
      placeholder={maskedIban}
      nextField={nextField}
      formatText={groupIban}
      // A French IBAN does not fit at the usual size.
      style={{ fontSize: textStyles.body.fontSize }}
      rules={{ validate: validateIban, onChange: suggestCountry }}
      trailing={findIbanError(iban) === null && <Icon name="check-circle" color="success" />}
    />
  );
}

export function BicField({ isRequired }: { isRequired: boolean }) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <FormTextField
      {...BANK_CODE_INPUT}
      form={useFormContext<BankValues>()}
      name="bic"
      label={t(isRequired ? 'sepa.fields.bic' : 'sepa.fields.optionalBic')}
      rules={rules.text(20, { isOptional: !isRequired })}
      nextField="street"
    />
  );
}

function CountryField() {
  const { t } = useTranslation();
  const query = useListSepaCountriesQuery({ locale: useAccount().user.locale });
  const { field, fieldState } = useController<BankValues, 'country'>({
    name: 'country',
    rules: { required: t('common.validation.required') },
  });
  return (
    <QueryState isInline query={query} skeleton={<SkeletonBlock className="h-[78px]" />}>
      {({ items }) => (
        <SelectField
          label={t('sepa.fields.country')}
          options={items.map(({ code, name }) => ({ value: code, label: name }))}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    </QueryState>
  );
}

export function AddressFields() {
  const { t } = useTranslation();
  const form = useFormContext<BankValues>();
  const rules = useFieldRules();
  return (
    <>
      <FormTextField
        form={form}
        name="street"
        label={t('sepa.fields.street')}
        rules={rules.text(70)}
        autoComplete="street-address"
        nextField="postalCode"
      />
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="postalCode"
          label={t('sepa.fields.postalCode')}
          rules={rules.text(16)}
          autoComplete="postal-code"
          autoCapitalize="characters"
          nextField="city"
          className="flex-[2]"
        />
        <FormTextField
          form={form}
          name="city"
          label={t('sepa.fields.city')}
          rules={rules.text(35)}
          textContentType="addressCity"
          returnKeyType="done"
          className="flex-[3]"
        />
      </View>
      <CountryField />
    </>
  );
}
