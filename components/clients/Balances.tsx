import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntitlementBalance, EntitlementCard } from '@/components/booking/EntitlementCard';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedList } from '@/hooks/usePagedList';
import type { ClientResponse, EntitlementResponse } from '@/services/api/generated';
import { ChangeBalanceForm, listChangeModes } from './ChangeBalanceForm';
import { GiveCreditsForm } from './GiveCreditsForm';

const PAGE_SIZE = 10;

export function Balances({ client }: { client: ClientResponse }) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const [showsAll, setShowsAll] = useState(false);
  const [openSheet, setOpenSheet] = useState<'give' | 'change' | null>(null);
  // Outlives `openSheet`, so the sheet keeps its content while it slides away.
  const [selectedBalance, setSelectedBalance] = useState<EntitlementResponse | null>(null);
  const balances = usePagedList<EntitlementResponse>(`/clients/${client.id}/entitlements`, {
    scope: showsAll ? 'all' : 'current',
    limit: PAGE_SIZE,
  });
  const closeSheet = () => setOpenSheet(null);

  function openDetail(balance: EntitlementResponse) {
    closeSheet();
    router.push(`/credits/${balance.id}`);
  }

  function renderBalance(balance: EntitlementResponse) {
    if (listChangeModes(balance, getToday()).length === 0) {
      return <EntitlementCard key={balance.id} entitlement={balance} />;
    }
    return (
      <Card
        key={balance.id}
        onPress={() => {
          setSelectedBalance(balance);
          setOpenSheet('change');
        }}
        footer={
          <>
            <AppText variant="label" color="brandText" className="flex-1">
              {t(balance.subscriptionId ? 'clients.balances.adjust' : 'clients.balances.change')}
            </AppText>
            <Icon name="sliders" size={16} color="brandText" />
          </>
        }
      >
        <EntitlementBalance entitlement={balance} />
      </Card>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('clients.balances.title')}
        action={
          <WriteButton
            variant="link"
            size="small"
            icon="plus"
            label={t('clients.balances.give')}
            onPress={() => setOpenSheet('give')}
          />
        }
      />
      <QueryState query={balances} skeleton={<CardsSkeleton count={1} />} isInline>
        {(items) =>
          items.length > 0 ? (
            items.map(renderBalance)
          ) : (
            <Card>
              <AppText color="textMuted">{t('clients.balances.empty')}</AppText>
            </Card>
          )
        }
      </QueryState>
      {balances.hasMore && (
        <Button
          variant="secondary"
          size="small"
          label={t('clients.balances.showMore')}
          isBusy={balances.isLoadingMore}
          onPress={balances.loadMore}
        />
      )}
      <Button
        variant="link"
        size="small"
        label={t(showsAll ? 'clients.balances.showCurrent' : 'clients.balances.showAll')}
        onPress={() => setShowsAll(!showsAll)}
      />

      <Sheet
        title={t('clients.balances.give')}
        subtitle={t('clients.balances.giveHint')}
        isOpen={openSheet === 'give'}
        onClose={closeSheet}
      >
        <GiveCreditsForm clientId={client.id} onDone={closeSheet} />
      </Sheet>
      {selectedBalance && (
        <Sheet
          title={selectedBalance.name}
          subtitle={client.name}
          isOpen={openSheet === 'change'}
          onClose={closeSheet}
        >
          <ChangeBalanceForm
            key={selectedBalance.id}
            balance={selectedBalance}
            onDone={closeSheet}
            onOpenDetail={() => openDetail(selectedBalance)}
          />
        </Sheet>
      )}
    </>
  );
}
