import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useSettlePurchaseMutation, type PurchaseResponse } from '@/services/api/generated';
import { OfflinePaymentFields, type OfflinePayment } from './OfflinePaymentFields';

export function SettlementForm({
  purchase,
  onSaved,
}: {
  purchase: PurchaseResponse;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [settlePurchase] = useSettlePurchaseMutation();
  const form = useForm<OfflinePayment>({ defaultValues: { paymentKind: 'cash', reason: '' } });
  const [submit] = useFormSubmit(form, async (settlementRequest) => {
    await sendWithKey(purchase.id, (key) =>
      settlePurchase({
        purchaseId: purchase.id,
        settlementRequest,
        'Idempotency-Key': key,
      }).unwrap(),
    );
    showToast(t('backOffice.settle.done'));
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <OfflinePaymentFields />
      <WriteButton
        label={t('backOffice.settle.confirm', { amount: formatMoney(purchase.amountCents) })}
        onPress={submit}
      />
    </FormProvider>
  );
}
