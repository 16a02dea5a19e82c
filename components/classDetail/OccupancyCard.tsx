import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { EventResponse } from '@/services/api/generated';
import { formatSpotsLeft, isAlmostFull } from '@/utils/spots';

export function OccupancyCard({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const { bookedCount: booked, capacity, spotsLeft, waitlistCount: waiting } = event;
  const openTone = isAlmostFull(spotsLeft) ? 'warning' : 'success';
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="subheading">{t('booking.spots.booked', { booked, capacity })}</AppText>
        <StatusBadge
          tone={spotsLeft === 0 ? 'neutral' : openTone}
          label={formatSpotsLeft(t, spotsLeft)}
        />
      </View>
      <ProgressBar ratio={booked / capacity} />
      {waiting > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('booking.spots.waiting', { waiting })}
        </AppText>
      )}
    </Card>
  );
}
