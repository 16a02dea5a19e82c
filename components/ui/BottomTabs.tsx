import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TAB_ICONS = {
  schedule: 'calendar',
  shop: 'shopping-bag',
  account: 'user',
  planning: 'calendar',
  catalogue: 'grid',
  clients: 'users',
} as const;

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-bar bg-header px-3 pt-2.5"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_ICONS;
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              className="flex-1 items-center gap-0.5 active:opacity-70"
            >
              <View
                className={`h-[30px] w-14 items-center justify-center rounded-full ${isSelected ? 'bg-headerActive' : 'bg-header'}`}
              >
                <Icon name={TAB_ICONS[name]} color={isSelected ? 'onHeaderActive' : 'text'} />
              </View>
              <AppText
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
