import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatters } from '@/hooks/useFormatters';
import type { BookingListItem, EntitlementDetailResponse } from '@/services/api/generated';
import { BookingRow } from './BookingRow';
import { CreditChangeRow } from './CreditChangeRow';
import { EntitlementBalance } from './EntitlementCard';
import { RowSection } from './RowSection';

function renderBookingRow(booking: BookingListItem) {
  return <BookingRow key={booking.id} booking={booking} showsProduct={false} />;
}

export function EntitlementDetail({ entitlement }: { entitlement: EntitlementDetailResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { purchaseId, subscriptionId, upcomingBookings, pastBookings } = entitlement;

  return (
    <ScrollBody>
      <Card>
        <EntitlementBalance entitlement={entitlement} />
      </Card>
      <Card className="gap-2">
        <DetailRow
          label={t('booking.credits.validFrom')}
          value={formatDate(entitlement.validFrom, 'long')}
        />
        <DetailRow
          label={t('booking.credits.validUntil')}
          value={formatDate(entitlement.validUntil, 'long')}
        />
        <DetailRow
          label={t('booking.credits.validFor')}
          value={entitlement.categoryNames.join(', ') || t('booking.credits.allClasses')}
        />
      </Card>
      {(purchaseId || subscriptionId) && (
        <RowGroup>
          {purchaseId && (
            <ListRow
              icon="file-text"
              title={t('booking.credits.receipt')}
              onPress={() => router.push(`/purchases/${purchaseId}`)}
            />
          )}
          {subscriptionId && (
            <ListRow
              icon="refresh-cw"
              title={t('booking.credits.subscription')}
              onPress={() => router.push(`/subscriptions/${subscriptionId}`)}
            />
          )}
        </RowGroup>
      )}
      {upcomingBookings.length + pastBookings.length === 0 && (
        <>
          <SectionTitle title={t('booking.bookings.booked')} />
          <AppText color="textMuted">{t('booking.credits.noClasses')}</AppText>
        </>
      )}
      <RowSection
        title={t('booking.credits.upcomingClasses')}
        rows={upcomingBookings.map(renderBookingRow)}
      />
      <RowSection
        title={t('booking.credits.changes')}
        rows={entitlement.changes.map((change) => (
          <CreditChangeRow key={change.id} change={change} />
        ))}
      />
      <RowSection
        title={t('booking.credits.pastClasses')}
        rows={pastBookings.map(renderBookingRow)}
      />
    </ScrollBody>
  );
}
