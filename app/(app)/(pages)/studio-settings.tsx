import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/accounts/PhotoField';
import { SellerFields, type StudioFormValues } from '@/components/accounts/SellerFields';
import { TimezoneField } from '@/components/accounts/TimezoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStudio } from '@/hooks/useAccount';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { useUpdateStudioMutation, type StudioResponse } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { parseVatRate } from '@/utils/vatRates';

function toFormValues(studio: StudioResponse, locale: string): StudioFormValues {
  const { name, address, timezone, legalName, taxNumber, vatExemptionText } = studio;
  const vatRate = (studio.vatBasisPoints / 100).toLocaleString(locale);
  return { name, address, timezone, legalName, taxNumber, vatRate, vatExemptionText };
}

export default function StudioSettingsScreen() {
  const { t, i18n } = useTranslation();
  const studio = useStudio();
  const rules = useFieldRules();
  const showToast = useToast();
  const [updateStudio] = useUpdateStudioMutation();
  const form = useForm({ defaultValues: toFormValues(studio, i18n.language) });
  const { field: timezone } = useController({ control: form.control, name: 'timezone' });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const [submit] = useFormSubmit(form, async ({ vatRate, ...settings }) => {
    const updateStudioRequest = { ...settings, vatBasisPoints: parseVatRate(vatRate) };
    await updateStudio({ studioId: studio.id, updateStudioRequest }).unwrap();
    showToast(t('accounts.settings.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.settings.title')} />}
      footer={<WriteButton label={t('common.actions.save')} onPress={submit} />}
    >
      <FormBody>
        <PhotoField
          owner={{ kind: 'studio', id: studio.id }}
          name={studio.name}
          photoUrl={studio.photoUrl}
        />
        <FormTextField
          form={form}
          name="name"
          nextField="address"
          label={t('accounts.fields.studioName')}
          rules={rules.text()}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="address"
          label={t('accounts.settings.address')}
          hint={t('accounts.settings.addressHint')}
          rules={rules.text(200, { isOptional: true })}
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <TimezoneField value={timezone.value} onChange={timezone.onChange} />
        {timezone.value !== studio.timezone && (
          <Notice tone="warning" message={t('accounts.settings.timezoneChanged')} />
        )}
        <SectionTitle title={t('accounts.settings.receipts')} />
        <SellerFields form={form} />
      </FormBody>
    </Screen>
  );
}
