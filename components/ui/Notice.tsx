import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
};

/** A tinted message inside a page. */
export function Notice({ message, title, tone = 'info', icon, children }: Props) {
  const { background, foreground } = tones[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <View
      className="flex-row gap-3 rounded-field p-3.5"
      style={{ backgroundColor: useColors()[background] }}
    >
      <Icon name={icon ?? (isProblem ? 'alert-circle' : 'info')} color={foreground} />
      <View className="flex-1 gap-1">
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText role={tone === 'danger' ? 'alert' : undefined} color={title ? 'text' : foreground}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
