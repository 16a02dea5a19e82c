import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/accounts/AccountFields';
import { NewPasswordStep } from '@/components/accounts/NewPasswordStep';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestPasswordResetCodeMutation } from '@/services/api/generated';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [requestPasswordResetCode] = useRequestPasswordResetCodeMutation();
  const form = useForm({ defaultValues: { email: params.email ?? '' } });

  function requestCode(email: string) {
    return requestPasswordResetCode({ passwordResetCodeRequest: { email } }).unwrap();
  }

  const [submit, isSubmitting] = useFormSubmit(form, async ({ email }) => {
    await requestCode(email);
    setRecipient(email.trim());
  });

  if (recipient) {
    return (
      <NewPasswordStep
        email={recipient}
        requestCode={() => requestCode(recipient)}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader>
          <HeaderTitle title={t('accounts.reset.title')} subtitle={t('accounts.reset.subtitle')} />
        </ScreenHeader>
      }
      footer={
        <Button label={t('accounts.reset.sendCode')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormBody>
        <EmailField
          form={form}
          name="email"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </FormBody>
    </Screen>
  );
}
