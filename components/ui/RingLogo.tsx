import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { LOGO_DOTS } from '@/constants/logo';

type Props = { size: number; dotColor?: ColorName; highlightColor?: ColorName };

export function RingLogo({ size, dotColor = 'onBrand', highlightColor = 'white' }: Props) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_DOTS.map(({ x, y, radius, isHighlighted }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={radius}
          fill={colors[isHighlighted ? highlightColor : dotColor]}
        />
      ))}
    </Svg>
  );
}
