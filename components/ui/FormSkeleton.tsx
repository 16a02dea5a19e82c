import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from './Skeleton';

const FIELD_COUNT = 5;

export function FormSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2 pt-1">
          <SkeletonBlock className="h-3.5 w-1/3" />
          <SkeletonBlock className="h-[52px] w-full" />
        </View>
      ))}
    </Skeleton>
  );
}
