import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { AttentionSummary } from '@/services/api/generated';

export function AttentionRows({ summary }: { summary: AttentionSummary }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const topics = [
    {
      name: 'debits',
      icon: 'upload',
      count: summary.readyDebitCount,
      cents: summary.readyDebitCents,
      path: '/direct-debits',
    },
    {
      name: 'batches',
      icon: 'file-text',
      count: summary.unsentBatchCount,
      cents: 0,
      path: '/direct-debits',
    },
    {
      name: 'overdue',
      icon: 'alert-circle',
      count: summary.overdueCount,
      cents: summary.overdueCents,
      path: '/attention/overdue',
    },
    {
      name: 'withdrawals',
      icon: 'corner-up-left',
      count: summary.withdrawalCount,
      cents: 0,
      path: '/attention/withdrawals',
    },
    {
      name: 'lapsed',
      icon: 'user-x',
      count: summary.lapsedCount,
      cents: 0,
      path: '/attention/lapsed',
    },
  ] as const;
  const openTopics = topics.filter(({ count }) => count > 0);

  return (
    <RowGroup>
      {openTopics.map(({ name, icon, count, cents, path }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`insights.attention.${name}`, { count })}
          subtitle={t(`insights.attention.${name}Hint`, { amount: formatPrice(cents) })}
          onPress={() => router.push(path)}
        />
      ))}
      {openTopics.length === 0 && (
        <ListRow
          icon="check"
          tone="success"
          title={t('insights.attention.none')}
          subtitle={t('insights.attention.noneHint')}
        />
      )}
    </RowGroup>
  );
}
