import { Pressable } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { className: 'rounded-full', color: 'text' },
  header: { className: 'rounded-full bg-headerControl', color: 'text' },
  tinted: { className: 'rounded-field bg-brandTint', color: 'brandText' },
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${VARIANTS[variant].className} ${props.isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={props.size} color={props.color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
