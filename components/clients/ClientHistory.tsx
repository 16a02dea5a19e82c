/** The read-only sections of a client's page. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BookingRow } from '@/components/booking/BookingRow';
import { PurchaseRow } from '@/components/shop/PurchaseRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePagedList } from '@/hooks/usePagedList';
import type {
  BookingListItem,
  ClientActionResponse,
  PurchaseResponse,
} from '@/services/api/generated';
import { ActionRow } from './ActionRow';
import { PagedRows } from './PagedRows';

type Props = { clientId: string };

export function ClientBookings({ clientId }: Props) {
  const { t } = useTranslation();
  return (
    <PagedRows
      list={usePagedList<BookingListItem>(`/clients/${clientId}/bookings`)}
      renderRow={(booking) => <BookingRow booking={booking} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t('clients.page.noBookings')}
          message={t('clients.page.noBookingsMessage')}
          action={
            <Button
              variant="secondary"
              label={t('clients.page.openPlanning')}
              onPress={() => router.dismissTo('/planning')}
            />
          }
        />
      }
    />
  );
}

export function ClientPurchases({ clientId }: Props) {
  const { t } = useTranslation();
  return (
    <PagedRows
      list={usePagedList<PurchaseResponse>(`/clients/${clientId}/purchases`)}
      renderRow={(purchase) => <PurchaseRow purchase={purchase} />}
      empty={
        <EmptyState
          icon="shopping-bag"
          title={t('clients.page.noPurchases')}
          message={t('clients.page.noPurchasesMessage')}
        />
      }
    />
  );
}

export function ClientActionLog({ clientId }: Props) {
  const { t } = useTranslation();
  return (
    <PagedRows
      list={usePagedList<ClientActionResponse>(`/clients/${clientId}/actions`)}
      renderRow={(action) => <ActionRow action={action} />}
      empty={
        <EmptyState
          icon="list"
          title={t('clients.log.emptyTitle')}
          message={t('clients.log.emptyMessage')}
        />
      }
    />
  );
}
