import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

function TileShape() {
  return (
    <View className="flex-1">
      <Card className="gap-2">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-3 w-4/5" />
      </Card>
    </View>
  );
}

export function InsightsSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton>
        <Card className="gap-3">
          <SkeletonBlock className="h-3 w-2/5" />
          <SkeletonBlock className="h-8 w-1/2" />
          <SkeletonBlock className="h-32 w-full" />
        </Card>
        <View className="flex-row gap-3">
          <TileShape />
          <TileShape />
        </View>
      </Skeleton>
      <RowsSkeleton count={3} />
    </View>
  );
}
