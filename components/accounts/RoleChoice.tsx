import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import type { Role } from '@/services/api/generated';

const ROLES = ['client', 'coach'] as const;

export function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('accounts.signUp.role')}
      hint={t(`accounts.signUp.${value}Hint`)}
      options={ROLES.map((role) => ({ value: role, label: t(`accounts.signUp.${role}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
