import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '@/hooks/useBackPress';
import { goBack } from '@/utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function HeaderSurface({ children, hasContent }: { children: ReactNode; hasContent: boolean }) {
  return (
    <View
      className={`gap-2 rounded-b-bar bg-header px-5 ${hasContent ? 'pb-4' : 'pb-2'}`}
      style={{ paddingTop: useSafeAreaInsets().top + 8 }}
    >
      {children}
    </View>
  );
}

type ScreenHeaderProps = {
  title?: string;
  action?: ReactNode;
  /** Replaces leaving the screen, for the header's button and for Android's back action. */
  onBack?: () => void;
  children?: ReactNode;
};

/** The header of a pushed screen. */
export function ScreenHeader({ title, action, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  useBackPress(onBack);
  return (
    <HeaderSurface hasContent={Boolean(children)}>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="chevron-left"
          size={26}
          label={t('common.actions.back')}
          onPress={onBack ?? goBack}
        />
        <View className="flex-1">
          {title ? (
            <AppText role="heading" variant="subheading" numberOfLines={2} className="text-center">
              {title}
            </AppText>
          ) : null}
        </View>
        <View className="min-w-[44px] flex-row justify-end">{action}</View>
      </View>
      {children}
    </HeaderSurface>
  );
}

type TabHeaderProps = {
  overline: string;
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
};

/** The header of a tab. */
export function TabHeader({ overline, title, actions, children }: TabHeaderProps) {
  return (
    <HeaderSurface hasContent>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="caption" weight="semibold" color="headerMuted" numberOfLines={1}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

/** A large title inside a ScreenHeader. */
export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View>
      <AppText role="heading" variant={title.length > 30 ? 'heading' : 'title'}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="label" color="headerMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
