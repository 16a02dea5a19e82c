import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useGetPurchaseOptionsQuery,
  useRequestWithdrawalMutation,
  type PurchaseResponse,
} from '@/services/api/generated';
import { CoachPurchaseActions } from './CoachPurchaseActions';

/** The client's withdrawal, and the coach's settlement and refund. */
export function PurchaseActions({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCoach = useAccount().user.role === 'coach';
  const { currentData: options } = useGetPurchaseOptionsQuery({ purchaseId: purchase.id });
  if (!options) return null;
  const openMessage = t(
    isCoach ? 'backOffice.withdrawal.openForCoach' : 'backOffice.withdrawal.openForClient',
  );
  const declinedMessage = t(
    isCoach ? 'backOffice.withdrawal.declinedForCoach' : 'backOffice.withdrawal.declined',
  );

  return (
    <>
      {options.isRefundPending && <Notice icon="clock" message={t('backOffice.refund.pending')} />}
      {options.withdrawalRequestedAt && options.withdrawalStatus !== 'refunded' && (
        <Notice
          title={t('backOffice.withdrawal.requested', {
            date: formatDate(options.withdrawalRequestedAt),
          })}
          message={options.withdrawalStatus === 'open' ? openMessage : declinedMessage}
        />
      )}
      {options.withdrawBy && <WithdrawalRow purchase={purchase} deadline={options.withdrawBy} />}
      {isCoach && <CoachPurchaseActions purchase={purchase} options={options} />}
    </>
  );
}

function WithdrawalRow({ purchase, deadline }: { purchase: PurchaseResponse; deadline: string }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [requestWithdrawal] = useRequestWithdrawalMutation();
  const [withdraw] = useWriteAction(async () => {
    const isConfirmed = await confirm({
      title: t('backOffice.withdrawal.question', { product: purchase.productName }),
      message: t('backOffice.withdrawal.consequence', {
        amount: formatMoney(purchase.amountCents),
      }),
      confirmLabel: t('backOffice.withdrawal.confirm'),
    });
    if (!isConfirmed) return;
    await requestWithdrawal({ purchaseId: purchase.id }).unwrap();
    showToast(t('backOffice.withdrawal.done'));
  });

  return (
    <RowGroup>
      <ListRow
        icon="corner-up-left"
        title={t('backOffice.withdrawal.title')}
        subtitle={t('backOffice.withdrawal.deadline', { date: formatDate(deadline) })}
        isDisabled={isOffline}
        onPress={withdraw}
      />
    </RowGroup>
  );
}
