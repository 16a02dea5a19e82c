import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { EMPTY_BANK_VALUES } from '@/components/sepa/BankFields';
import { CreditorFields, type CreditorValues } from '@/components/sepa/CreditorFields';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStudio } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import {
  useGetSepaSetupQuery,
  type CreditorRequest,
  type CreditorResponse,
} from '@/services/api/generated';
import { sendRequest } from '@/store/requests';
import { goBack } from '@/utils/navigation';

function toFormValues({ name, identifier, bic, ...address }: CreditorResponse): CreditorValues {
  const { street, postalCode, city, country } = address;
  return { name, identifier, iban: '', bic: bic ?? '', street, postalCode, city, country };
}

export default function DirectDebitSetupScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const query = useGetSepaSetupQuery();
  const creditor = query.currentData?.creditor;
  const form = useForm<CreditorValues>({
    mode: 'onTouched',
    defaultValues: { ...EMPTY_BANK_VALUES, name: studio.legalName || studio.name, identifier: '' },
    values: creditor ? toFormValues(creditor) : undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const [submitForm] = useFormSubmit(form, async (values) => {
    const body: CreditorRequest = { ...values, iban: values.iban || null };
    // A mutation would keep the IBAN in the store.
    await dispatch(sendRequest({ url: '/sepa/creditor', method: 'PUT', body }));
    showToast(t(creditor ? 'sepa.setup.saved' : 'sepa.setup.started'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('sepa.setup.title')} />}
      footer={
        query.currentData && <WriteButton label={t('common.actions.save')} onPress={submitForm} />
      }
    >
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {(setup) => (
          <FormBody>
            <FormProvider {...form}>
              <CreditorFields setup={setup} />
            </FormProvider>
          </FormBody>
        )}
      </QueryState>
    </Screen>
  );
}
