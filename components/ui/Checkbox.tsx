import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-[44px] flex-row items-center gap-3 active:opacity-70"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-inverse bg-inverse' : 'border-fieldBorder bg-surface'}`}
      >
        {isChecked && <Icon name="check" size={16} color="onInverse" />}
      </View>
      <AppText className="flex-1">{label}</AppText>
    </Pressable>
  );
}
