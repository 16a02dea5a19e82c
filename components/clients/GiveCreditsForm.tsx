import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useGrantCreditsMutation } from '@/services/api/generated';
import { addDays } from '@/utils/days';
import {
  CreditCountField,
  ReasonField,
  useCreditChangeForm,
  ValidUntilField,
} from './CreditChangeFields';

const DEFAULT_VALIDITY_DAYS = 90;

export function GiveCreditsForm({ clientId, onDone }: { clientId: string; onDone: () => void }) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [grantCredits] = useGrantCreditsMutation();
  const [credits, setCredits] = useState(1);
  const form = useCreditChangeForm(addDays(today, DEFAULT_VALIDITY_DAYS));

  const [submit, isSubmitting] = useFormSubmit(form, async (values) => {
    await sendWithKey(`${credits}:${values.validUntil}`, (key) =>
      grantCredits({
        clientId,
        'Idempotency-Key': key,
        creditGrantRequest: { credits, ...values },
      }).unwrap(),
    );
    onDone();
    showToast(t('clients.balances.changed'));
  });

  return (
    <>
      <CreditCountField value={credits} onChange={setCredits} />
      <ValidUntilField form={form} minimumDay={today} />
      <ReasonField form={form} onSubmit={submit} />
      <WriteButton label={t('clients.balances.give')} onPress={submit} isBusy={isSubmitting} />
    </>
  );
}
