import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientRow } from '@/components/clients/ClientRow';
import { InviteAllNotice } from '@/components/clients/InviteAllNotice';
import { NoClients } from '@/components/clients/NoClients';
import { PagedRows } from '@/components/clients/PagedRows';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useStudio } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import {
  useCountUninvitedClientsQuery,
  type ClientSummaryResponse,
} from '@/services/api/generated';

export default function ClientsScreen() {
  const { t } = useTranslation();
  const studio = useStudio();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.replace(/\s+/g, ' ').trim());
  const clients = usePagedList<ClientSummaryResponse>('/clients', { search });
  const uninvitedCount = useCountUninvitedClientsQuery().data?.clientCount ?? 0;
  // The previous matches stay visible while the next search loads.
  const canKeepRows = !clients.error && Boolean(clients.data?.length);

  return (
    <Screen
      header={
        <TabHeader
          overline={studio.name}
          title={t('common.tabs.clients')}
          actions={
            <>
              <IconButton
                variant="header"
                icon="upload"
                label={t('clients.import.title')}
                onPress={() => router.push('/import-clients')}
              />
              <IconButton
                variant="header"
                icon="share-2"
                label={t('clients.list.share')}
                onPress={() => router.push('/share-studio')}
              />
            </>
          }
        >
          <SearchField
            label={t('clients.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
      floatingAction={
        <WriteButton
          variant="inverse"
          icon="user-plus"
          label={t('clients.list.add')}
          onPress={() => router.push('/add-client')}
        />
      }
    >
      <PagedRows
        // A new search starts at the top of its list.
        key={search}
        list={canKeepRows ? { ...clients, currentData: clients.data } : clients}
        renderRow={(client) => (
          <ClientRow client={client} onPress={() => router.push(`/client/${client.id}`)} />
        )}
        header={!search && uninvitedCount > 0 && <InviteAllNotice count={uninvitedCount} />}
        empty={<NoClients search={search} />}
      />
    </Screen>
  );
}
