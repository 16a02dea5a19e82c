import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { CardFieldset } from '@/components/paymentMethods/CardFieldset';
import { CardPreview } from '@/components/paymentMethods/CardPreview';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStudio } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { formatCardNumber, toCardDetails, type CardFields } from '@/utils/cards';
import { goBack } from '@/utils/navigation';

export default function AddCardScreen() {
  const { t } = useTranslation();
  const { CardFormExtras } = useAdapters();
  const studioId = useStudio().id;
  const gateway = useBillingGateway();
  const sendWithKey = useIdempotencyKey();
  const showToast = useToast();
  const form = useForm<CardFields>({
    defaultValues: { number: '', expiry: '', cvc: '' },
    mode: 'onTouched',
  });
  const [number, expiry] = useWatch({ control: form.control, name: ['number', 'expiry'] });
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const [saveCard, isSaving] = useFormSubmit(form, async (fields) => {
    await sendWithKey(JSON.stringify(fields), (idempotencyKey) =>
      gateway.addMethod({ kind: 'card', ...toCardDetails(fields) }, { studioId, idempotencyKey }),
    );
    showToast(t('shop.card.saved'));
    markSaved();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('shop.methods.add.card')} />}
      footer={<WriteButton label={t('shop.card.save')} isBusy={isSaving} onPress={saveCard} />}
    >
      <FormBody>
        <CardPreview number={number} expiry={expiry} />
        <CardFieldset form={form} onSubmit={saveCard} />
        <Notice tone="brand" icon="lock" message={t('shop.card.privacy')} />
        {CardFormExtras && (
          <CardFormExtras
            onFill={(card) => form.reset({ ...card, number: formatCardNumber(card.number) })}
          />
        )}
      </FormBody>
    </Screen>
  );
}
