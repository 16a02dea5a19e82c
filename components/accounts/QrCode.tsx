import type { Ref } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '@/hooks/useColors';

// Scanners need a blank margin, measured in modules.
const QUIET_ZONE = 4;

function buildPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on white in both themes, since some scanners cannot read an inverted code. */
export function QrCode({ text, size, ref }: { text: string; size: number; ref: Ref<Svg> }) {
  const colors = useColors();
  const { data: modules, size: moduleCount } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} fill={colors.white} />
      <Path d={buildPath(modules)} fill={colors.onBrand} />
    </Svg>
  );
}
