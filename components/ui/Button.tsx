import { ActivityIndicator, Pressable, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Appearance = { background?: ColorName; foreground: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'surface', foreground: 'text', border: 'text' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  link: { foreground: 'brandText' },
} satisfies Record<string, Appearance>;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** A line below the button, such as why it is disabled. */
  hint?: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({ label, variant = 'primary', size = 'regular', ...props }: ButtonProps) {
  const colors = useColors();
  const [runAction, isRunning] = useBusyAction(props.onPress);
  const isBusy = isRunning || props.isBusy;
  const isSmall = size === 'small';
  const { background, foreground, border }: Appearance = props.isDisabled
    ? { foreground: 'textMuted', background: variant === 'link' ? undefined : 'divider' }
    : VARIANTS[variant];
  const padding = variant === 'link' ? '' : isSmall ? 'px-4' : 'px-5';
  const iconSize = isSmall ? 16 : 18;

  return (
    <View className={`gap-2 ${props.className ?? ''}`}>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isBusy}
        disabled={props.isDisabled || isBusy}
        hitSlop={isSmall ? 4 : 0}
        onPress={() => runAction()}
        className={`min-w-[36px] items-center justify-center rounded-full py-1 active:opacity-70 ${padding} ${isSmall ? 'min-h-[38px]' : 'min-h-[52px]'}`}
        style={{
          backgroundColor: background && colors[background],
          borderColor: border && colors[border],
          borderWidth: border ? 1.5 : 0,
        }}
      >
        <View
          className="max-w-full flex-row items-center gap-2"
          style={{ opacity: isBusy ? 0 : 1 }}
        >
          {props.icon && <Icon name={props.icon} size={iconSize} color={foreground} />}
          <AppText
            variant={isSmall ? 'label' : 'subheading'}
            color={foreground}
            className="shrink text-center"
          >
            {label}
          </AppText>
          {props.trailingIcon && (
            <Icon name={props.trailingIcon} size={iconSize} color={foreground} />
          )}
        </View>
        {isBusy && <ActivityIndicator className="absolute" color={colors[foreground]} />}
      </Pressable>
      {props.hint ? (
        <AppText variant="caption" color="textMuted" className="text-center">
          {props.hint}
        </AppText>
      ) : null}
    </View>
  );
}
