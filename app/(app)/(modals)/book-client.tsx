import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientRow } from '@/components/clients/ClientRow';
import { WriteButton } from '@/components/form/WriteButton';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { BookClientSheet } from '@/components/roster/BookClientSheet';
import { FullClassNotice } from '@/components/roster/FullClassNotice';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import {
  useGetEventQuery,
  useGetRosterQuery,
  type ClientSummaryResponse,
} from '@/services/api/generated';

export default function BookClientScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<{ isOpen: boolean; client?: ClientSummaryResponse }>({
    isOpen: false,
  });
  const search = useDebouncedValue(searchText.trim());
  const clientsQuery = usePagedList<ClientSummaryResponse>('/clients', { search });
  const eventQuery = useGetEventQuery({ eventId });
  const entries = useGetRosterQuery({ eventId }).currentData?.entries ?? [];
  const bookedIds = new Set(
    entries.filter(({ status }) => status !== 'cancelled').map(({ clientId }) => clientId),
  );
  const event = eventQuery.currentData;
  const isWalkIn = event !== undefined && now >= new Date(event.startAt);

  function openClientForm() {
    // The search also takes an e-mail address or a phone number.
    const name = /[@\d]/.test(search) ? '' : search;
    router.push({ pathname: '/add-client', params: { name, origin: 'book-client' } });
  }

  const emptyState = (
    <EmptyState
      icon={search ? 'search' : 'users'}
      title={t(search ? 'planning.book.noMatchTitle' : 'planning.book.noClientsTitle')}
      message={t('planning.book.noClientsMessage')}
      action={
        <WriteButton
          icon="user-plus"
          label={t('planning.book.addClient')}
          onPress={openClientForm}
        />
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t(isWalkIn ? 'planning.book.walkIn' : 'planning.book.title')}>
          <SearchField
            label={t('planning.book.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <QueryState query={eventQuery} skeleton={<RowsSkeleton />}>
        {(loadedEvent) => (
          <QueryState
            query={{
              ...clientsQuery,
              currentData: clientsQuery.error ? clientsQuery.currentData : clientsQuery.data,
            }}
            skeleton={<RowsSkeleton />}
          >
            {(clients) => (
              <ListBody
                isGrouped
                data={clients}
                extraData={bookedIds}
                keyExtractor={(client) => client.id}
                onEndReached={clientsQuery.loadMore}
                isLoadingMore={clientsQuery.isLoadingMore}
                header={loadedEvent.spotsLeft === 0 && <FullClassNotice event={loadedEvent} />}
                empty={emptyState}
                renderItem={({ item: client, index }) => (
                  <GroupedRow isFirst={index === 0} isLast={index === clients.length - 1}>
                    <ClientRow
                      client={client}
                      isDisabled={bookedIds.has(client.id)}
                      trailing={
                        bookedIds.has(client.id) ? (
                          <StatusBadge
                            tone="success"
                            icon="check"
                            label={t('planning.book.alreadyBooked')}
                          />
                        ) : undefined
                      }
                      onPress={() => setSheet({ isOpen: true, client })}
                    />
                  </GroupedRow>
                )}
              />
            )}
          </QueryState>
        )}
      </QueryState>
      {event && sheet.client && (
        <BookClientSheet
          client={sheet.client}
          event={event}
          isWalkIn={isWalkIn}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}
