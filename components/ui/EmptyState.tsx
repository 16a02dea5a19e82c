import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RingLogo } from './RingLogo';

const SHORT_SCREEN_HEIGHT = 720;

type Props = { icon: IconName; title: string; message?: string; action?: ReactNode };

export function EmptyState({ icon, title, message, action }: Props) {
  // On a short screen, the full-size illustration pushes the action under a floating button.
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View className={`grow items-center justify-center gap-2 px-2 ${isCompact ? 'py-0' : 'py-10'}`}>
      <View className="mb-2 items-center justify-center">
        <RingLogo size={isCompact ? 88 : 148} dotColor="brandSoft" highlightColor="brand" />
        <View className="absolute">
          <Icon name={icon} size={isCompact ? 20 : 32} color="brandText" />
        </View>
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action ? <View className="mt-3 min-w-[152px] max-w-full gap-2">{action}</View> : null}
    </View>
  );
}
