import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailCodeField } from '@/components/accounts/EmailCodeField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import {
  useRequestVerificationCodeMutation,
  useVerifyEmailMutation,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const showToast = useToast();
  const [verifyEmail] = useVerifyEmailMutation();
  const [requestVerificationCode] = useRequestVerificationCodeMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const [submit, isSubmitting] = useFormSubmit(form, async (verifyEmailRequest) => {
    await verifyEmail({ verifyEmailRequest }).unwrap();
    showToast(t('accounts.verify.done'));
    goBack();
  });

  // The code from sign-up has often expired by the time the user opens this screen.
  useEffect(() => {
    void requestVerificationCode({ keepsUsableCode: true });
  }, [requestVerificationCode]);

  return (
    <Screen
      header={
        <ScreenHeader>
          <HeaderTitle
            title={t('accounts.verify.title')}
            subtitle={t('accounts.verify.sentTo', { email })}
          />
        </ScreenHeader>
      }
      footer={
        <WriteButton label={t('accounts.verify.submit')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormBody>
        <EmailCodeField
          form={form}
          name="code"
          requestCode={() => requestVerificationCode({}).unwrap()}
          onFilled={submit}
        />
        <Button
          variant="link"
          size="small"
          icon="edit-2"
          className="-mt-2 self-start"
          label={t('accounts.verify.wrongAddress')}
          onPress={() => router.push('/change-email')}
        />
      </FormBody>
    </Screen>
  );
}
