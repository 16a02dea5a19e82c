/** The fields that sign-up, sign-in and the profile share, each with its keyboard and rules. */
import type { ComponentProps } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { useFieldRules } from '@/hooks/useFieldRules';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

type FieldProps<Values extends FieldValues> = ComponentProps<
  typeof FormTextField<Values, Path<Values>>
>;
type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'> &
  Partial<FieldProps<Values>>;

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.fields.name')}
      rules={useFieldRules().text()}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  props: Props<Values> & { isCoach: boolean },
) {
  const { isCoach, ...field } = props;
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.fields.phone')}
      hint={t(isCoach ? 'accounts.fields.optional' : 'accounts.fields.phoneHint')}
      rules={useFieldRules().phone()}
      autoComplete="tel"
      inputMode="tel"
      {...field}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.fields.email')}
      rules={useFieldRules().email()}
      autoComplete="email"
      // iOS pairs a saved password with the field that is marked as its user name.
      textContentType="username"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.fields.password')}
      rules={{ required: t('common.validation.required') }}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();

  function validatePassword(password: string) {
    const { length } = [...password];
    if (length < MIN_PASSWORD_LENGTH) {
      return t('accounts.fields.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
    }
    const max = MAX_PASSWORD_LENGTH;
    return length <= max || t('common.validation.maxLength', { max });
  }

  return (
    <PasswordField
      label={t('accounts.fields.newPassword')}
      hint={t('accounts.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      rules={{ validate: validatePassword }}
      autoComplete="new-password"
      {...props}
    />
  );
}
