import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import type { BookingListItem } from '@/services/api/generated';
import { DateTile } from './DateTile';

type Props = Pick<BookingListItem, 'eventId' | 'title' | 'startAt' | 'categoryColor'> & {
  /** A further line below the time. */
  note?: string;
  /** Replaces the chevron. */
  badge?: ReactNode;
};

/** A row for a RowGroup or a GroupedRow. It opens the class. */
export function ClassListRow({ eventId, title, startAt, categoryColor, note, badge }: Props) {
  const { formatRelativeDay, formatTime } = useFormatters();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/classes/${eventId}`)}
      className="min-h-[60px] flex-row items-center gap-3 px-3 py-3 active:opacity-60"
    >
      <DateTile startAt={startAt} color={categoryColor} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatRelativeDay(startAt, 'short')}, {formatTime(startAt)}
        </AppText>
        {note ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </View>
      {badge || <Icon name="chevron-right" color="textMuted" />}
    </Pressable>
  );
}
