import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '@/components/accounts/AccountFields';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangeEmailMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [changeEmail] = useChangeEmailMutation();
  const form = useForm({ defaultValues: { email: '', currentPassword: '' } });
  const [submit, isSubmitting] = useFormSubmit(form, async (changeEmailRequest) => {
    const { isEmailVerified } = await changeEmail({ changeEmailRequest }).unwrap();
    // Still verified when the new address is the current one.
    if (isEmailVerified) goBack();
    else router.dismissTo('/verify-email');
  });

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.changeEmail.title')} />}
      footer={
        <WriteButton label={t('common.actions.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormBody>
        <EmailField
          form={form}
          name="email"
          nextField="currentPassword"
          label={t('accounts.changeEmail.newEmail')}
        />
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('accounts.fields.currentPassword')}
          onSubmitEditing={submit}
        />
        <Notice icon="mail" message={t('accounts.changeEmail.notice', { email: user.email })} />
      </FormBody>
    </Screen>
  );
}
