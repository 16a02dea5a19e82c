import type { TFunction } from 'i18next';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { EventResponse } from '@/services/api/generated';

type Props = { event: EventResponse; now: Date };

function listCaptionParts({ event, now }: Props, t: TFunction) {
  const attendedCount = event.attendedCount ?? 0;
  if (now >= new Date(event.endAt)) {
    return [
      t('planning.card.finished'),
      attendedCount > 0 && t('planning.card.attended', { count: attendedCount }),
      event.noShowCount && t('planning.card.noShows', { count: event.noShowCount }),
    ];
  }
  if (now >= new Date(event.startAt)) {
    return [
      t('planning.card.inProgress'),
      t('planning.roster.checkedIn', { attended: attendedCount, total: event.bookedCount }),
    ];
  }
  if (event.spotsLeft === 0) {
    return [
      t('planning.card.full'),
      event.waitlistCount > 0 && t('planning.card.waiting', { count: event.waitlistCount }),
    ];
  }
  const parts = [
    event.instructorName,
    event.location,
    event.seriesId && t('planning.card.repeats'),
  ];
  return parts.some(Boolean) ? parts : [t('booking.spots.left', { count: event.spotsLeft })];
}

export const PlanningClassCard = memo(function PlanningClassCard({ event, now }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const time = formatTime(event.startAt);
  const caption = listCaptionParts({ event, now }, t).filter(Boolean).join(' · ');
  const fill = t('planning.roster.fill', { booked: event.bookedCount, capacity: event.capacity });

  return (
    <Card
      accessibilityLabel={[event.title, time, fill, caption].join(', ')}
      onPress={() => router.push(`/roster/${event.id}`)}
      className="flex-row gap-3"
    >
      <View className="min-w-[52px] justify-center">
        <AppText variant="subheading">{time}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.minutes', { count: event.durationMin })}
        </AppText>
      </View>
      <View className="w-1 rounded-full" style={{ backgroundColor: event.categoryColor }} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="subheading" numberOfLines={2} className="flex-1">
            {event.title}
          </AppText>
          <AppText variant="label">{`${event.bookedCount}/${event.capacity}`}</AppText>
        </View>
        <ProgressBar ratio={event.bookedCount / event.capacity} color={event.categoryColor} />
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
});
