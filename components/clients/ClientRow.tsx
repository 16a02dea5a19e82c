import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClientSummaryResponse } from '@/services/api/generated';

type Props = {
  client: ClientSummaryResponse;
  onPress: () => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
};

export function ClientRow({ client, ...row }: Props) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const balances = [
    client.subscriptionName,
    client.hasUnlimitedCredits && t('clients.unlimited'),
    client.creditsLeft > 0 && t('clients.credits', { count: client.creditsLeft }),
  ].filter(Boolean);

  return (
    <ListRow
      leading={<Avatar name={client.name} photoUrl={client.photoUrl} />}
      title={client.name}
      subtitle={
        <>
          {balances.join(' · ') || t('clients.noCredits')}
          {!client.hasAccount && ` · ${t('clients.noAccount')}`}
          {client.owedCents > 0 && (
            <>
              {' · '}
              <AppText variant="caption" weight="semibold" color="danger">
                {t('clients.owes', { amount: formatPrice(client.owedCents) })}
              </AppText>
            </>
          )}
        </>
      }
      {...row}
    />
  );
}
