import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStudio } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useListMyPurchasesQuery, useListMySubscriptionsQuery } from '@/services/api/generated';

/** One notice for each subscription and each pack with an amount owed. */
export function OverdueNotices() {
  const studioId = useStudio().id;
  const subscriptions = useListMySubscriptionsQuery({ studioId }).currentData?.items ?? [];
  const purchases =
    useListMyPurchasesQuery({ studioId, isOwedOnly: true }).currentData?.items ?? [];
  return (
    <>
      {subscriptions.map(({ id, name, amountOwedCents }) => (
        <OverdueNotice
          key={id}
          name={name}
          owedCents={amountOwedCents}
          href={`/pay-subscription?subscriptionId=${id}`}
        />
      ))}
      {purchases
        .filter(({ subscriptionId }) => subscriptionId === null)
        .map(({ id, productName, amountOwedCents }) => (
          <OverdueNotice
            key={id}
            name={productName}
            owedCents={amountOwedCents}
            href={`/purchases/${id}`}
          />
        ))}
    </>
  );
}

function OverdueNotice({ name, owedCents, href }: { name: string; owedCents: number; href: Href }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (owedCents === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t('booking.account.owed', { amount: formatMoney(owedCents) })}
      message={t('booking.account.owedMessage', { name })}
    >
      <Button
        size="small"
        variant="inverse"
        className="mt-1 self-start"
        label={t('booking.actions.settle')}
        onPress={() => router.push(href)}
      />
    </Notice>
  );
}
