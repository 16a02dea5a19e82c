import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = ComponentProps<typeof Feather>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = 'text' }: Props) {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
