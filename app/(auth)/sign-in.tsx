import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '@/components/accounts/AccountFields';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignInMutation } from '@/services/api/generated';
import { startSession } from '@/store/sessionThunks';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { SignInExtras } = useAdapters();
  const dispatch = useAppDispatch();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const [signIn] = useSignInMutation();
  const form = useForm({ defaultValues: { email, password: '' } });
  const [submit, isSubmitting] = useFormSubmit(form, async (signInRequest) => {
    const session = await signIn({ signInRequest }).unwrap();
    await dispatch(startSession(session));
  });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      header={
        // After an expired session, "/" leads back to this screen.
        <ScreenHeader onBack={() => router.dismissTo('/welcome')}>
          <HeaderTitle
            title={t('accounts.signIn.heading')}
            subtitle={t('accounts.signIn.subtitle')}
          />
        </ScreenHeader>
      }
      footer={<Button label={t('accounts.signIn.title')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormBody>
        {hasExpired && <Notice tone="warning" message={t('common.errors.unauthenticated')} />}
        <EmailField form={form} name="email" nextField="password" />
        <PasswordField form={form} name="password" onSubmitEditing={submit} />
        <Button
          variant="link"
          size="small"
          className="-mt-2 self-start"
          label={t('accounts.signIn.forgot')}
          onPress={openPasswordReset}
        />
        {SignInExtras && <SignInExtras />}
      </FormBody>
    </Screen>
  );
}
