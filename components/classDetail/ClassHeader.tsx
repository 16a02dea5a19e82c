import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { EventResponse } from '@/services/api/generated';

export function ClassHeader({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const studio = useStudio().name;
  const when = `${formatDate(event.startAt, 'full')} · ${formatTimeRange(event.startAt, event.endAt)}`;
  const message = t('booking.detail.shareMessage', { title: event.title, studio, when });

  return (
    <ScreenHeader
      action={
        <IconButton
          icon="share"
          label={t('booking.detail.share')}
          onPress={() => void Share.share({ message })}
        />
      }
    >
      <View className="-mt-2 max-w-full flex-row items-center gap-1.5 self-start rounded-full bg-background px-3 py-1">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: event.categoryColor }} />
        <AppText variant="caption" weight="semibold" numberOfLines={1} className="shrink">
          {event.categoryName}
        </AppText>
      </View>
      <HeaderTitle title={event.title} subtitle={when} />
    </ScreenHeader>
  );
}
