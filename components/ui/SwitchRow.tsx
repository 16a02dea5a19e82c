import { Switch } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...row }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      control={
        <Switch
          accessible
          aria-label={row.title}
          value={value}
          disabled={isDisabled}
          onValueChange={(nextValue) => void onChange(nextValue)}
          trackColor={{ true: colors.success, false: colors.fieldBorder }}
          ios_backgroundColor={colors.fieldBorder}
          thumbColor={colors.white}
        />
      }
    />
  );
}
