import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }) {
  const { background, foreground } = tones[tone];
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-field"
      style={{ backgroundColor: useColors()[background] }}
    >
      <Icon name={icon} color={foreground} />
    </View>
  );
}
