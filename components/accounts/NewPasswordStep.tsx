import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useResetPasswordMutation } from '@/services/api/generated';
import { startSession } from '@/store/sessionThunks';
import { NewPasswordField } from './AccountFields';
import { EmailCodeField } from './EmailCodeField';

type Props = { email: string; requestCode: () => Promise<unknown>; onBack: () => void };

/** The second step of a password reset. It signs the user in. */
export function NewPasswordStep({ email, requestCode, onBack }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const [submit, isSubmitting] = useFormSubmit(form, async (values) => {
    const session = await resetPassword({ resetPasswordRequest: { email, ...values } }).unwrap();
    await dispatch(startSession(session));
  });

  return (
    <Screen
      header={
        <ScreenHeader onBack={onBack}>
          <HeaderTitle
            title={t('accounts.reset.checkInbox')}
            subtitle={t('accounts.reset.sentTo', { email })}
          />
        </ScreenHeader>
      }
      footer={<Button label={t('accounts.reset.submit')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormBody>
        <EmailCodeField
          form={form}
          name="code"
          requestCode={requestCode}
          onFilled={() => form.setFocus('password')}
        />
        <NewPasswordField form={form} name="password" onSubmitEditing={submit} />
      </FormBody>
    </Screen>
  );
}
