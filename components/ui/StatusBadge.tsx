import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

export function StatusBadge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { background, foreground } = tones[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: useColors()[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
