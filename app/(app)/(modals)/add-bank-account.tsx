import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody, ScrollBody } from '@/components/layout/ScrollBody';
import { EMPTY_BANK_VALUES } from '@/components/sepa/BankFields';
import { MandateFields, type MandateValues } from '@/components/sepa/MandateFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount, useStudio } from '@/hooks/useAccount';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { getErrorCode } from '@/services/api/errors';
import { useGetMandateOfferQuery } from '@/services/api/generated';
import { isNonEeaIban } from '@/utils/ibans';
import { goBack } from '@/utils/navigation';

export default function AddBankAccountScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const studioId = useStudio().id;
  const gateway = useBillingGateway();
  const showToast = useToast();
  const query = useGetMandateOfferQuery({ studioId });
  const form = useForm<MandateValues>({
    mode: 'onTouched',
    defaultValues: { ...EMPTY_BANK_VALUES, holderName: user.name, mandateAccepted: false },
  });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const typedIban = useWatch({ control: form.control, name: 'iban' });
  const isOutsideEea = query.currentData?.isCreditorOutsideEea || isNonEeaIban(typedIban);

  const [submitForm] = useFormSubmit(form, async (values) => {
    const { holderName, iban, mandateAccepted, ...nonEeaFields } = values;
    await gateway.addMethod(
      { kind: 'sepa', holderName, iban, mandateAccepted, ...(isOutsideEea && nonEeaFields) },
      { studioId },
    );
    showToast(t('sepa.mandate.saved'));
    allowLeaving();
    goBack();
  });

  // The checkbox may be scrolled out of view when the user saves.
  const hint = form.formState.errors.mandateAccepted?.message ?? t('sepa.mandate.saveHint');
  const footer = query.currentData && (
    <WriteButton icon="lock" label={t('sepa.mandate.save')} hint={hint} onPress={submitForm} />
  );

  return (
    <Screen header={<ScreenHeader title={t('sepa.mandate.addTitle')} />} footer={footer}>
      {getErrorCode(query.error) === 'sepa_not_offered' ? (
        <ScrollBody>
          <EmptyState
            icon="repeat"
            title={t('sepa.mandate.notOffered')}
            message={t('sepa.errors.sepa_not_offered')}
          />
        </ScrollBody>
      ) : (
        <QueryState query={query} skeleton={<FormSkeleton />}>
          {(offer) => (
            <FormBody>
              <FormProvider {...form}>
                <MandateFields offer={offer} isOutsideEea={isOutsideEea} />
              </FormProvider>
            </FormBody>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
