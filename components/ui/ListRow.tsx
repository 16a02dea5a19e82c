import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

type Props = {
  title: string;
  /** A string, or nested AppText. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Not for controls: use `control`. */
  trailing?: ReactNode;
  /** A button or switch beside the row, which screen readers reach separately. */
  control?: ReactNode;
  onPress?: () => unknown;
  isDisabled?: boolean;
};

const LAYOUT = 'min-h-[60px] flex-1 flex-row items-center gap-3 py-3 pl-4';

export function ListRow({ title, subtitle, icon, tone, onPress, control, ...props }: Props) {
  const layout = `${LAYOUT} ${control ? 'pr-2' : 'pr-4'}`;
  const hasChevron = onPress && !control;
  const content = (
    <>
      {props.leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <AppText variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {props.trailing ?? (hasChevron && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={props.isDisabled}
          onPress={() => onPress()}
          className={`${layout} active:opacity-60 ${props.isDisabled ? 'opacity-50' : ''}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control ? <View className="pr-4">{control}</View> : null}
    </View>
  );
}
