import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, PasswordField } from '@/components/accounts/AccountFields';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { useChangePasswordMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const [submit, isSubmitting] = useFormSubmit(form, async (changePasswordRequest) => {
    await changePassword({ changePasswordRequest }).unwrap();
    showToast(t('accounts.changePassword.done'));
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.changePassword.title')} />}
      footer={
        <WriteButton label={t('common.actions.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormBody>
        <PasswordField
          form={form}
          name="currentPassword"
          nextField="newPassword"
          label={t('accounts.fields.currentPassword')}
          returnKeyType="next"
        />
        <NewPasswordField form={form} name="newPassword" onSubmitEditing={submit} />
        <Notice icon="smartphone" message={t('accounts.changePassword.notice')} />
      </FormBody>
    </Screen>
  );
}
