import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClientActionKind, ClientActionResponse } from '@/services/api/generated';

const ICONS: Record<ClientActionKind, IconName> = {
  sale_recorded: 'shopping-bag',
  debt_settled: 'check-circle',
  credits_imported: 'upload',
  credits_adjusted: 'sliders',
  validity_extended: 'calendar',
  purchase_refunded: 'rotate-ccw',
  withdrawal_declined: 'slash',
  subscription_ended: 'x-circle',
  subscription_paused: 'pause-circle',
  note_updated: 'edit-2',
};

function getSubjectPath({ purchaseId, subscriptionId, entitlementId }: ClientActionResponse) {
  if (purchaseId) return `/purchases/${purchaseId}`;
  if (subscriptionId) return `/subscriptions/${subscriptionId}`;
  return entitlementId && `/credits/${entitlementId}`;
}

export function ActionRow({ action }: { action: ClientActionResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { creditsDelta, validUntil, reason, createdAt } = action;
  const path = getSubjectPath(action);
  const subject = [
    action.subjectName,
    validUntil && t('clients.until', { date: formatDate(validUntil, 'long') }),
  ].filter(Boolean);

  return (
    <ListRow
      icon={ICONS[action.kind]}
      title={t(`clients.log.kinds.${action.kind}`)}
      subtitle={
        <>
          {subject.length > 0 && `${subject.join(' · ')}\n`}
          {reason ? (
            <AppText variant="caption" weight="medium">
              {`${t('clients.log.reason', { reason })}\n`}
            </AppText>
          ) : null}
          {`${action.actorName} · ${formatDate(createdAt, 'long')}, ${formatTime(createdAt)}`}
        </>
      }
      trailing={
        creditsDelta ? (
          <StatusBadge
            label={`${creditsDelta > 0 ? '+' : '−'}${Math.abs(creditsDelta)}`}
            tone={creditsDelta > 0 ? 'success' : 'danger'}
          />
        ) : undefined
      }
      onPress={path ? () => router.push(path) : undefined}
    />
  );
}
