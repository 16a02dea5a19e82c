import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { radii } from '@/constants/theme';
import type { ClassDetails } from '@/hooks/booking/useClassQuery';
import { useAdapters } from '@/hooks/useAdapters';
import { ClassFacts } from './ClassFacts';
import { ClassStatus } from './ClassStatus';
import { OccupancyCard } from './OccupancyCard';
import { StandingBookingSwitch } from './StandingBookingSwitch';

type Props = { event: ClassDetails; isUpcoming: boolean; now: Date };

export function ClassBody({ event, isUpcoming, now }: Props) {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  return (
    <ScrollBody>
      <ClassStatus event={event} now={now} />
      {isUpcoming && <OccupancyCard event={event} />}
      <ClassFacts event={event} isUpcoming={isUpcoming} now={now} />
      {isUpcoming && event.repeatIntervalWeeks ? (
        <StandingBookingSwitch
          event={event}
          intervalWeeks={event.repeatIntervalWeeks}
          standingBookingId={event.myStandingBookingId ?? null}
        />
      ) : null}
      {event.description ? (
        <>
          <SectionTitle title={t('booking.detail.about')} />
          <AppText color="textMuted">{event.description}</AppText>
        </>
      ) : null}
      {event.categoryPhotoUrl ? (
        <Image
          source={apiUrl + event.categoryPhotoUrl}
          style={{ aspectRatio: 16 / 9, borderRadius: radii.card }}
        />
      ) : null}
    </ScrollBody>
  );
}
