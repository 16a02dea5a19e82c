import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { ScrollBody } from './ScrollBody';
import { useBodyProps } from './useBodyProps';

type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Leaves no gap between items, for GroupedRow. */
  isGrouped?: boolean;
  isLoadingMore?: boolean;
};

function CardGap() {
  return <View className="h-3" />;
}

/** A virtualised page, with pull to refresh. */
export function ListBody<Item>(props: Props<Item>) {
  const { header, footer, empty, isGrouped, isLoadingMore, ...list } = props;
  const colors = useColors();
  const { padding, refreshControl } = useBodyProps();

  if (!list.data?.length) {
    return (
      <ScrollBody>
        {header}
        {empty}
        {footer}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={isGrouped ? undefined : CardGap}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : undefined}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {isLoadingMore && <ActivityIndicator color={colors.textMuted} />}
          {footer}
        </View>
      }
      {...list}
    />
  );
}
