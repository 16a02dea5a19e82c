import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: string;
  /** A checkbox chip shows a tick when selected. */
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, dotColor, role = 'radio' }: Props) {
  const hasTick = isSelected && role === 'checkbox';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      className={`min-h-[36px] max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${isSelected ? 'border-inverse bg-inverse' : 'border-divider bg-surface'}`}
    >
      {hasTick && <Icon name="check" size={14} color="onInverse" />}
      {!hasTick && dotColor ? (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColor }} />
      ) : null}
      <AppText
        weight="medium"
        color={isSelected ? 'onInverse' : 'text'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
