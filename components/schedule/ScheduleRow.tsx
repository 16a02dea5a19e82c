import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BookingBadge, WaitlistBadge } from '@/components/booking/BookingBadge';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { cardShadow } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { EventResponse } from '@/services/api/generated';
import { formatSpotsLeft, isAlmostFull } from '@/utils/spots';

type Props = { event: EventResponse; hasStarted: boolean; onBook: (eventId: string) => void };

/** Memoised, so that a spots update renders only the row that it changes. */
export const ScheduleRow = memo(function ScheduleRow(props: Props) {
  const { event } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isUrgent = isAlmostFull(event.spotsLeft);

  return (
    <View className="flex-row items-center rounded-card bg-surface pr-3" style={cardShadow}>
      <Pressable
        role="button"
        onPress={() => router.push(`/classes/${event.id}`)}
        className="min-h-[68px] flex-1 flex-row items-center gap-2.5 py-3 pl-4 pr-2 active:opacity-60"
      >
        <View className="min-w-[48px]">
          <AppText variant="subheading">{formatTime(event.startAt)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.minutes', { count: event.durationMin })}
          </AppText>
        </View>
        <View
          className="w-1 self-stretch rounded-full"
          style={{ backgroundColor: event.categoryColor }}
        />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {event.coachName.split(' ')[0]} ·{' '}
            <AppText
              variant="caption"
              weight={isUrgent ? 'bold' : 'regular'}
              color={isUrgent ? 'warning' : 'textMuted'}
            >
              {formatSpotsLeft(t, event.spotsLeft)}
            </AppText>
          </AppText>
        </View>
      </Pressable>
      <View className="max-w-[40%]">
        <RowAction {...props} />
      </View>
    </View>
  );
});

function RowAction({ event, hasStarted, onBook }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isFull = event.spotsLeft === 0;

  if (event.myBookingStatus) return <BookingBadge status={event.myBookingStatus} />;
  if (hasStarted) return <StatusBadge tone="neutral" label={t('booking.status.started')} />;
  if (isFull && event.myWaitlistPosition)
    return <WaitlistBadge position={event.myWaitlistPosition} />;

  const action = isFull ? 'waitlist' : 'book';
  return (
    <WriteButton
      size="small"
      variant={isFull ? 'secondary' : 'primary'}
      label={t(`booking.actions.${action}`)}
      accessibilityLabel={t(`booking.actions.${action}Class`, {
        title: event.title,
        time: formatTime(event.startAt),
      })}
      onPress={() => onBook(event.id)}
    />
  );
}
