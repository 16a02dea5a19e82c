import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useFieldRules } from '@/hooks/useFieldRules';

const PAYMENT_KINDS = ['cash', 'transfer'] as const;

export type OfflinePayment = { paymentKind: (typeof PAYMENT_KINDS)[number]; reason: string };

export function OfflinePaymentFields() {
  const form = useFormContext<OfflinePayment>();
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { field } = useController({ control: form.control, name: 'paymentKind' });
  return (
    <>
      <FieldFrame label={t('backOffice.paidBy')}>
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {PAYMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`backOffice.${kind}`)}
              isSelected={field.value === kind}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </View>
      </FieldFrame>
      <FormTextField
        form={form}
        name="reason"
        label={t('backOffice.note')}
        rules={rules.text(MAX_REASON_LENGTH, { isOptional: true })}
      />
    </>
  );
}
