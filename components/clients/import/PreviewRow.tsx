import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { PreviewRowResponse } from '@/services/api/generated';

export function PreviewRow({ row }: { row: PreviewRowResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const contact = [
    !row.isNewClient && t('clients.import.review.existingBadge'),
    row.email,
    row.phone.replaceAll(' ', '\u00A0'),
  ].filter(Boolean);

  function describeBalance() {
    if (!row.validUntil) return t('clients.noCredits');
    if (!row.isBalanceAdded) return t('clients.import.review.creditsUnchanged');
    const credits =
      row.credits === null ? t('clients.unlimited') : t('clients.credits', { count: row.credits });
    return `${credits} ${t('clients.until', { date: formatDate(row.validUntil, 'long') })}`;
  }

  return (
    <ListRow
      leading={<Avatar name={row.name} />}
      title={row.name}
      subtitle={
        <>
          {contact.length > 0 && `${contact.join(' · ')}\n`}
          <AppText
            variant="caption"
            weight="semibold"
            color={row.isBalanceAdded ? 'brandText' : 'textMuted'}
          >
            {describeBalance()}
          </AppText>
        </>
      }
    />
  );
}
