import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { IconTile } from '@/components/ui/IconTile';
import type { Role } from '@/services/api/generated';

const ROLES = [
  { role: 'client', icon: 'calendar' },
  { role: 'coach', icon: 'clipboard' },
] as const;

export function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="gap-2">
      {ROLES.map(({ role, icon }) => (
        <ChoiceCard
          key={role}
          leading={<IconTile icon={icon} />}
          title={t(`accounts.signUp.${role}`)}
          subtitle={t(`accounts.signUp.${role}Hint`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
