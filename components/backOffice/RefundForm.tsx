import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import {
  useRefundPurchaseMutation,
  type PurchaseResponse,
  type RefundPreview,
} from '@/services/api/generated';

type Props = {
  purchase: PurchaseResponse;
  preview: RefundPreview;
  isWithdrawal: boolean;
  onSaved: () => void;
};

export function RefundForm({ purchase, preview, isWithdrawal, onSaved }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rules = useFieldRules();
  const showToast = useToast();
  const [refundPurchase] = useRefundPurchaseMutation();
  const [method, setMethod] = useState(preview.methods[0]);
  const [endsSubscription, setEndsSubscription] = useState(isWithdrawal);
  const isUncollected = method === 'uncollected';
  const form = useForm({
    defaultValues: { reason: isWithdrawal ? t('backOffice.withdrawal.refundReason') : '' },
  });
  const [submit] = useFormSubmit(form, async ({ reason }) => {
    const refundRequest = { method, reason, endsSubscription };
    const { status } = await refundPurchase({ purchaseId: purchase.id, refundRequest }).unwrap();
    if (status === 'refunded')
      showToast(t(isUncollected ? 'backOffice.refund.cancelled' : 'backOffice.refund.done'));
    onSaved();
  });

  const consequences = [
    preview.unusedCredits && t('backOffice.refund.credits', { count: preview.unusedCredits }),
    preview.upcomingBookingCount &&
      t('backOffice.refund.bookings', { count: preview.upcomingBookingCount }),
    t(isUncollected ? 'backOffice.refund.uncollected' : 'backOffice.refund.creditNote'),
  ];

  return (
    <>
      {preview.methods.map(
        (option) =>
          option !== 'uncollected' && (
            <ChoiceCard
              key={option}
              title={t(`backOffice.refund.${option}`)}
              subtitle={
                option === 'card' ? purchase.paymentLabel : t('backOffice.refund.repaidHint')
              }
              leading={<IconTile icon={option === 'card' ? 'credit-card' : 'corner-up-left'} />}
              isSelected={method === option}
              onPress={() => setMethod(option)}
            />
          ),
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('backOffice.reason')}
        rules={rules.text(MAX_REASON_LENGTH)}
      />
      {preview.canEndSubscription && (
        <Checkbox
          label={t('backOffice.refund.endSubscription')}
          isChecked={endsSubscription}
          onChange={setEndsSubscription}
        />
      )}
      <Notice tone="warning" message={consequences.filter(Boolean).join(' ')} />
      <WriteButton
        variant="danger"
        label={
          isUncollected
            ? t('backOffice.refund.cancelTitle')
            : t('backOffice.refund.confirm', { amount: formatMoney(purchase.amountCents) })
        }
        onPress={submit}
      />
    </>
  );
}
