import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSaleSheet } from '@/components/backOffice/RecordSaleSheet';
import { ClientHeader, type ClientSection } from '@/components/clients/ClientHeader';
import {
  ClientActionLog,
  ClientBookings,
  ClientPurchases,
} from '@/components/clients/ClientHistory';
import { ClientOverview } from '@/components/clients/ClientOverview';
import { EditClientSheet } from '@/components/clients/EditClientSheet';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { useGetClientQuery } from '@/services/api/generated';

export default function ClientScreen() {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const query = useGetClientQuery({ clientId });
  const [section, setSection] = useState<ClientSection>('overview');
  const [openSheet, setOpenSheet] = useState<'edit' | 'sale' | null>(null);
  const openEditor = () => setOpenSheet('edit');
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={
        <ClientHeader
          client={query.currentData}
          section={section}
          onSelectSection={setSection}
          onEdit={openEditor}
        />
      }
      footer={
        query.currentData && (
          <WriteButton
            icon="shopping-bag"
            label={t('backOffice.sale.title')}
            onPress={() => setOpenSheet('sale')}
          />
        )
      }
    >
      <QueryState query={query}>
        {(client) => (
          <>
            {section === 'overview' && (
              <ClientOverview
                client={client}
                onEdit={openEditor}
                onShowPurchases={() => setSection('purchases')}
              />
            )}
            {section === 'bookings' && <ClientBookings clientId={clientId} />}
            {section === 'purchases' && <ClientPurchases clientId={clientId} />}
            {section === 'log' && <ClientActionLog clientId={clientId} />}
            <EditClientSheet client={client} isOpen={openSheet === 'edit'} onClose={closeSheet} />
            <RecordSaleSheet
              clientId={clientId}
              isOpen={openSheet === 'sale'}
              onClose={closeSheet}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
