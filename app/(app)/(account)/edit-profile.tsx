import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NameField, PhoneField } from '@/components/accounts/AccountFields';
import { PhotoField } from '@/components/accounts/PhotoField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { FieldButton, FieldFrame } from '@/components/ui/FieldFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { useUpdateMeMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const showToast = useToast();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ defaultValues: { name: user.name, phone: user.phone } });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const [submit, isSubmitting] = useFormSubmit(form, async (updateProfileRequest) => {
    await updateMe({ updateProfileRequest }).unwrap();
    showToast(t('accounts.profile.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.profile.edit')} />}
      footer={
        <WriteButton label={t('common.actions.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormBody>
        <PhotoField owner={{ kind: 'profile' }} name={user.name} photoUrl={user.photoUrl} />
        <NameField form={form} name="name" nextField="phone" />
        <PhoneField
          form={form}
          name="phone"
          isCoach={user.role === 'coach'}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <FieldFrame label={t('accounts.fields.email')}>
          <FieldButton
            label={t('accounts.changeEmail.title')}
            text={user.email}
            icon="chevron-right"
            hasError={false}
            onPress={() => router.push('/change-email')}
          />
        </FieldFrame>
      </FormBody>
    </Screen>
  );
}
