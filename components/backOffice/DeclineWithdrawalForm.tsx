import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { useDeclineWithdrawalMutation } from '@/services/api/generated';

export function DeclineWithdrawalForm({
  purchaseId,
  onSaved,
}: {
  purchaseId: string;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const showToast = useToast();
  const [declineWithdrawal] = useDeclineWithdrawalMutation();
  const form = useForm({ defaultValues: { reason: '' } });
  const [submit] = useFormSubmit(form, async (withdrawalRefusalRequest) => {
    await declineWithdrawal({ purchaseId, withdrawalRefusalRequest }).unwrap();
    showToast(t('backOffice.withdrawal.declineDone'));
    onSaved();
  });

  return (
    <>
      <FormTextField
        form={form}
        name="reason"
        label={t('backOffice.reason')}
        hint={t('backOffice.withdrawal.declineHint')}
        rules={rules.text(MAX_REASON_LENGTH)}
      />
      <WriteButton variant="danger" label={t('backOffice.withdrawal.decline')} onPress={submit} />
    </>
  );
}
