import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { useToast } from '@/hooks/useToast';
import { CodeField } from './CodeField';

const CODE_LENGTH = 6;

type Props<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  onFilled: () => void;
  requestCode: () => Promise<unknown>;
};

/** The entry of a code from an e-mail, with the button that sends another. */
export function EmailCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { form, name, onFilled, requestCode } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (code) => code.length === CODE_LENGTH || t('accounts.code.incomplete') },
  });

  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_LENGTH) onFilled();
  }

  async function resendCode() {
    await requestCode();
    form.resetField(name);
    showToast(t('accounts.code.resent'));
  }

  return (
    <View>
      <CodeField
        autoFocus
        label={t('accounts.code.label')}
        hint={t('accounts.code.hint')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={changeCode}
        inputProps={{ inputMode: 'numeric' }}
      />
      <WriteButton
        variant="link"
        size="small"
        icon="refresh-cw"
        className="mt-1 self-start"
        label={t('accounts.code.resend')}
        onPress={resendCode}
      />
    </View>
  );
}
