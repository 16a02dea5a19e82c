import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFieldRules } from '@/hooks/useFieldRules';
import type { SepaSetupResponse } from '@/services/api/generated';
import { isNonEeaIban } from '@/utils/ibans';
import { AddressFields, BANK_CODE_INPUT, BicField, IbanField, type BankValues } from './BankFields';

export type CreditorValues = BankValues & { name: string; identifier: string };

export function CreditorFields({ setup }: { setup: SepaSetupResponse }) {
  const { creditor, isIdentifierLocked } = setup;
  const { t } = useTranslation();
  const form = useFormContext<CreditorValues>();
  const rules = useFieldRules();
  const iban = useWatch({ control: form.control, name: 'iban' });

  return (
    <>
      {!creditor && <Notice title={t('sepa.intro.ask')} message={t('sepa.intro.askDetail')} />}
      <FormTextField
        form={form}
        name="name"
        label={t('sepa.setup.name')}
        hint={t('sepa.setup.nameHint')}
        rules={rules.text(70)}
        textContentType="organizationName"
        nextField={isIdentifierLocked ? 'iban' : 'identifier'}
      />
      <FormTextField
        {...BANK_CODE_INPUT}
        form={form}
        name="identifier"
        label={t('sepa.fields.identifier')}
        hint={t(isIdentifierLocked ? 'sepa.setup.identifierLocked' : 'sepa.setup.identifierHint')}
        rules={rules.text()}
        readOnly={isIdentifierLocked}
        trailing={isIdentifierLocked && <Icon name="lock" size={18} color="textMuted" />}
        nextField="iban"
      />
      <IbanField
        hint={t(creditor ? 'sepa.setup.ibanKept' : 'sepa.setup.ibanHint')}
        maskedIban={creditor?.maskedIban}
        nextField="bic"
      />
      <BicField isRequired={isNonEeaIban(iban || (creditor?.maskedIban ?? ''))} />
      <SectionTitle title={t('sepa.setup.address')} />
      <AddressFields />
    </>
  );
}
