import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '@/constants/theme';
import { Card, RowGroup } from './Card';

/** Pulses its placeholder shapes. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.55);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.cardGap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`rounded-field bg-divider ${className}`} />;
}

function RowShape() {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-3 w-2/5" />
      </View>
    </View>
  );
}

function RowShapes({ count }: { count: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="px-4 py-3">
          <RowShape />
        </View>
      ))}
    </RowGroup>
  );
}

export function CardsSkeleton({ count = 5 }: { count?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <RowShape />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowsSkeleton({ count = 6 }: { count?: number }) {
  return (
    <Skeleton>
      <RowShapes count={count} />
    </Skeleton>
  );
}

/** A summary card above a group of rows. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="h-3 w-full" />
        <SkeletonBlock className="h-3 w-3/4" />
      </Card>
      <RowShapes count={3} />
    </Skeleton>
  );
}
