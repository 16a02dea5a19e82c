import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { VerifyEmailCard } from '@/components/accounts/VerifyEmailCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AccountLinks } from '@/components/myAccount/AccountLinks';
import { Balances } from '@/components/myAccount/Balances';
import { NextClassCard } from '@/components/myAccount/NextClassCard';
import { OverdueNotices } from '@/components/myAccount/OverdueNotices';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useAccount, useStudio } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useListMyBookingsQuery, useListMyEntitlementsQuery } from '@/services/api/generated';
import { hasPassed } from '@/utils/instants';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const studioId = useStudio().id;
  const now = useNow();
  const entitlementsQuery = useListMyEntitlementsQuery({ studioId, scope: 'current' });
  const bookingsPage = useListMyBookingsQuery({ studioId, scope: 'upcoming' }).currentData;
  // A cached list can hold classes that have ended since.
  const upcomingBookings = bookingsPage?.items.filter(({ endAt }) => !hasPassed(endAt, now)) ?? [];
  const [nextBooking] = upcomingBookings;

  return (
    <Screen
      header={
        <TabHeader
          overline={user.name}
          title={t('common.tabs.account')}
          actions={
            <IconButton
              variant="header"
              icon="settings"
              label={t('booking.account.settings')}
              onPress={() => router.push('/profile')}
            />
          }
        />
      }
    >
      <ScrollBody>
        <OverdueNotices />
        {nextBooking && <NextClassCard booking={nextBooking} now={now} />}
        <QueryState isInline query={entitlementsQuery} skeleton={<CardsSkeleton count={2} />}>
          {({ items }) => <Balances entitlements={items} />}
        </QueryState>
        <VerifyEmailCard />
        <AccountLinks
          upcomingCount={upcomingBookings.length}
          hasMoreUpcoming={Boolean(bookingsPage?.nextCursor)}
        />
      </ScrollBody>
    </Screen>
  );
}
