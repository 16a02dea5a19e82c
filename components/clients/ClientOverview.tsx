import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubscriptionCard } from '@/components/billing/SubscriptionCard';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile } from '@/components/ui/StatTile';
import { useFormatters } from '@/hooks/useFormatters';
import { useListClientSubscriptionsQuery, type ClientResponse } from '@/services/api/generated';
import { Balances } from './Balances';
import { ContactRows } from './ContactRows';
import { InvitationNotice } from './InvitationNotice';
import { PrivateNote } from './PrivateNote';

type Props = { client: ClientResponse; onEdit: () => void; onShowPurchases: () => void };

export function ClientOverview({ client, onEdit, onShowPurchases }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const subscriptions = useListClientSubscriptionsQuery({ clientId: client.id });

  return (
    <ScrollBody>
      {client.owedCents > 0 && (
        <Notice
          tone="danger"
          title={t('clients.owes', { amount: formatMoney(client.owedCents) })}
          message={t('clients.page.owedMessage')}
        >
          <Button
            variant="secondary"
            size="small"
            className="mt-1 self-start"
            label={t('clients.page.seePurchases')}
            onPress={onShowPurchases}
          />
        </Notice>
      )}
      {!client.hasAccount && <InvitationNotice client={client} onEdit={onEdit} />}
      <View className="flex-row gap-2.5">
        {/* `creditsLeft` excludes the classes of a subscription. */}
        <StatTile
          isCentered
          value={client.hasUnlimitedCredits ? '∞' : `${client.creditsLeft}`}
          label={t(
            client.subscriptionName ? 'clients.page.extraCredits' : 'clients.page.creditsLeft',
          )}
        />
        <StatTile isCentered value={`${client.attendedCount}`} label={t('clients.page.attended')} />
        <StatTile isCentered value={`${client.noShowCount}`} label={t('clients.page.noShows')} />
      </View>
      <ContactRows client={client} />
      <PrivateNote client={client} />
      <QueryState query={subscriptions} skeleton={null} isInline>
        {({ items }) =>
          items.length > 0 && (
            <>
              <SectionTitle title={t('clients.page.subscriptions')} />
              {items.map((subscription) => (
                <SubscriptionCard key={subscription.id} subscription={subscription} />
              ))}
            </>
          )
        }
      </QueryState>
      <Balances client={client} />
    </ScrollBody>
  );
}
