import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useClassTimes } from '@/hooks/booking/useClassTimes';
import { useStudio } from '@/hooks/useAccount';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { EventResponse } from '@/services/api/generated';
import { hasPassed } from '@/utils/instants';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

type Props = { event: EventResponse; isUpcoming: boolean; now: Date };

export function ClassFacts({ event, isUpcoming, now }: Props) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatDeadline } = useClassTimes();
  const { name: studioName, address, coachPhotoUrl } = useStudio();
  const cancellation = hasPassed(event.cancelDeadline, now)
    ? {
        title: t('booking.detail.cancellationClosed'),
        subtitle: t('booking.detail.cutoff', { count: event.cutoffHours }),
      }
    : {
        title: t('booking.detail.freeCancellation', { deadline: formatDeadline(event) }),
        subtitle: t('booking.detail.creditComesBack'),
      };

  return (
    <RowGroup>
      <ListRow
        leading={
          <Avatar name={event.coachName} photoUrl={event.instructorName ? null : coachPhotoUrl} />
        }
        title={event.coachName}
        subtitle={t('booking.detail.coach')}
      />
      <ListRow
        icon="map-pin"
        title={event.location || studioName}
        subtitle={address}
        control={
          address ? (
            <IconButton
              icon="navigation"
              color="textMuted"
              label={t('booking.detail.directions')}
              onPress={() => openUrl(MAP_SEARCH_URL + encodeURIComponent(address))}
            />
          ) : undefined
        }
      />
      {isUpcoming && <ListRow icon="rotate-ccw" {...cancellation} />}
    </RowGroup>
  );
}
