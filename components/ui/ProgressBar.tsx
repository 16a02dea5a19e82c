import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';

/** Decorative: the figure that it shows is always written beside it. */
export function ProgressBar({ ratio, color }: { ratio: number; color?: string }) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-divider">
      <View
        className="h-full rounded-full"
        style={{ width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: color ?? colors.brand }}
      />
    </View>
  );
}
