import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <AppText role="heading" variant="subheading" className="shrink">
        {title}
      </AppText>
      {action}
    </View>
  );
}
