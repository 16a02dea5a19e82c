import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';

export function ReasonField(props: { value: string; onChange: (reason: string) => void }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('billing.reason.label')}
      hint={t('billing.reason.hint')}
      value={props.value}
      onChangeText={props.onChange}
      maxLength={MAX_REASON_LENGTH}
      returnKeyType="done"
    />
  );
}
