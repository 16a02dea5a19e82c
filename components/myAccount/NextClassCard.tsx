import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { BookingListItem } from '@/services/api/generated';
import { countDaysBetween, getLocalDay } from '@/utils/days';

const MINUTE_MS = 60_000;

function formatCountdown(t: TFunction, startAt: string, now: Date, timeZone: string): string {
  const minutes = Math.ceil((Date.parse(startAt) - now.getTime()) / MINUTE_MS);
  if (minutes <= 0) return t('booking.account.now');
  if (minutes < 60) return t('booking.account.inMinutes', { minutes });
  const dayCount = countDaysBetween(getLocalDay(now, timeZone), getLocalDay(startAt, timeZone));
  return minutes < 24 * 60 || dayCount === 0
    ? t('booking.account.inHours', { count: Math.floor(minutes / 60) })
    : t('booking.account.inDays', { count: dayCount });
}

export function NextClassCard({ booking, now }: { booking: BookingListItem; now: Date }) {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const { formatRelativeDay, formatTime } = useFormatters();
  const when = `${formatRelativeDay(booking.startAt)} ${formatTime(booking.startAt)}`;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/classes/${booking.eventId}`)}
      className="rounded-card bg-inverse p-4 active:opacity-80"
    >
      <AppText variant="caption" weight="semibold" color="onInverseAccent">
        {t('booking.account.nextClass')} · {formatCountdown(t, booking.startAt, now, timezone)}
      </AppText>
      <AppText variant="heading" color="onInverse">
        {booking.title}
      </AppText>
      <AppText color="onInverseMuted">
        {[when, booking.location].filter(Boolean).join(' · ')}
      </AppText>
    </Pressable>
  );
}
