import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { useFieldRules } from '@/hooks/useFieldRules';
import type { MandateOfferResponse } from '@/services/api/generated';
import { AddressFields, BicField, IbanField, type BankValues } from './BankFields';
import { MandateTermsCard } from './MandateTermsCard';

type TextValues = BankValues & { holderName: string };
export type MandateValues = TextValues & { mandateAccepted: boolean };

type Props = { offer: MandateOfferResponse; isOutsideEea: boolean };

export function MandateFields({ offer, isOutsideEea }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <>
      <FormTextField
        form={useFormContext<TextValues>()}
        name="holderName"
        label={t('sepa.fields.holderName')}
        rules={rules.text(70)}
        autoComplete="name"
        autoCapitalize="words"
        nextField="iban"
      />
      <IbanField nextField={isOutsideEea ? 'bic' : undefined} />
      {isOutsideEea && (
        <>
          <Notice message={t('sepa.mandate.outsideEea')} />
          <BicField isRequired />
          <AddressFields />
        </>
      )}
      <MandateTermsCard terms={offer} />
      <MandateConsent />
    </>
  );
}

function MandateConsent() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MandateValues, 'mandateAccepted'>({
    name: 'mandateAccepted',
    rules: { required: t('sepa.errors.mandate_not_accepted') },
  });
  return (
    <View className="gap-1">
      <Checkbox
        label={t('sepa.mandate.consent')}
        isChecked={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}
