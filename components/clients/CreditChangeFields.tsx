import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormTextField } from '@/components/form/FormTextField';
import { RowGroup } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormatters } from '@/hooks/useFormatters';
import { addDays } from '@/utils/days';

export const MAX_CREDITS = 200;
const MAX_VALIDITY_DAYS = 730;

type Values = { validUntil: string; reason: string };
type FieldProps = { form: UseFormReturn<Values> };

export function useCreditChangeForm(validUntil: string) {
  return useForm<Values>({ defaultValues: { validUntil, reason: '' } });
}

type CreditCountProps = {
  value: number;
  onChange: (value: number) => void;
  max?: number;
  subtitle?: string;
};

export function CreditCountField({ max = MAX_CREDITS, ...stepper }: CreditCountProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Stepper title={t('clients.balances.title')} min={1} max={max} {...stepper} />
    </RowGroup>
  );
}

export function ValidUntilField({ form, minimumDay }: FieldProps & { minimumDay: string }) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'validUntil' });
  const latestDay = addDays(getToday(), MAX_VALIDITY_DAYS);
  return (
    <DateTimeField
      mode="date"
      label={t('clients.balances.validUntil')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDay={minimumDay}
      // A native picker fails when its maximum is before its minimum.
      maximumDay={latestDay > minimumDay ? latestDay : minimumDay}
    />
  );
}

export function ReasonField({ form, onSubmit }: FieldProps & { onSubmit: () => void }) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return (
    <FormTextField
      form={form}
      name="reason"
      label={t('clients.balances.reason')}
      hint={t('clients.balances.reasonHint')}
      rules={rules.text(MAX_REASON_LENGTH)}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
