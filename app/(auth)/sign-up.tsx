import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  NameField,
  NewPasswordField,
  PhoneField,
} from '@/components/accounts/AccountFields';
import { RoleChoice } from '@/components/accounts/RoleChoice';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFieldRules } from '@/hooks/useFieldRules';
import { getDeviceTimeZone } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignUpMutation, type Role } from '@/services/api/generated';
import { startSession } from '@/store/sessionThunks';
import { getDeviceLanguage } from '@/translation/i18n';

const EMPTY_FORM = { name: '', studioName: '', email: '', password: '', phone: '' };

export default function SignUpScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const [signUp] = useSignUpMutation();
  const [role, setRole] = useState<Role>('client');
  const isCoach = role === 'coach';
  const form = useForm({ defaultValues: EMPTY_FORM });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const [submit, isSubmitting] = useFormSubmit(form, async ({ studioName, ...account }) => {
    const studio = { studioName: studioName.trim() || null, timezone: getDeviceTimeZone() };
    const session = await signUp({
      signUpRequest: { ...account, ...(isCoach && studio), role, locale: getDeviceLanguage() },
    }).unwrap();
    allowLeaving();
    await dispatch(startSession(session));
  });

  function openSignIn() {
    allowLeaving();
    router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.signUp.title')} />}
      footer={<Button label={t('accounts.signUp.submit')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormBody>
        <RoleChoice value={role} onChange={setRole} />
        <NameField form={form} name="name" nextField={isCoach ? 'studioName' : 'email'} />
        {isCoach && (
          <FormTextField
            form={form}
            name="studioName"
            nextField="email"
            label={t('accounts.fields.studioName')}
            hint={t('accounts.signUp.studioNameHint')}
            rules={rules.text(60, { isOptional: true })}
            autoCapitalize="words"
          />
        )}
        <EmailField form={form} name="email" nextField="password" />
        <NewPasswordField
          form={form}
          name="password"
          nextField="phone"
          label={t('accounts.fields.password')}
          returnKeyType="next"
        />
        <PhoneField
          form={form}
          name="phone"
          isCoach={isCoach}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Button
          variant="link"
          size="small"
          label={t('accounts.signUp.hasAccount')}
          onPress={openSignIn}
        />
      </FormBody>
    </Screen>
  );
}
