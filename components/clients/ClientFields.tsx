import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { useFieldRules } from '@/hooks/useFieldRules';
import type { ClientDetailsRequest } from '@/services/api/generated';

export type ClientValues = { name: string; email: string; phone: string };

export function toDetailsRequest({ name, email, phone }: ClientValues): ClientDetailsRequest {
  return { name, email: email.trim() || null, phone };
}

type Props = { form: UseFormReturn<ClientValues>; emailHint: string; onSubmit: () => void };

/** Autofill is off, because it would offer the coach's own details. */
export function ClientFields({ form, emailHint, onSubmit }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('clients.form.name')}
        rules={rules.text()}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        nextField="email"
      />
      <FormTextField
        form={form}
        name="email"
        label={t('clients.form.email')}
        hint={emailHint}
        rules={rules.email({ isOptional: true })}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        nextField="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('clients.form.phone')}
        rules={rules.phone()}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
