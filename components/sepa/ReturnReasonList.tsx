import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useListReturnReasonsQuery,
  useRecordSepaReturnsMutation,
  type DebitResponse,
  type ReturnReason,
} from '@/services/api/generated';

type Props = { debit: DebitResponse; onRecorded: () => void };

export function ReturnReasonList({ debit, onRecorded }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeReason } = useSepaTexts();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const query = useListReturnReasonsQuery();
  const [recordSepaReturns] = useRecordSepaReturnsMutation();

  const [recordReturn, isRecording] = useWriteAction(async ({ code, action }: ReturnReason) => {
    const values = { name: debit.clientName, amount: formatMoney(debit.amountCents) };
    const isConfirmed = await confirm({
      title: describeReason(code),
      message: `${t('sepa.debit.returnMessage', values)} ${t(`sepa.actions.${action}`)}`,
      confirmLabel: t('sepa.debit.markReturned'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const returns = [{ debitId: debit.id, code }];
    await recordSepaReturns({ recordReturnsRequest: { returns } }).unwrap();
    showToast(t('sepa.debit.returned'));
    onRecorded();
  });

  return (
    <>
      <SectionTitle title={t('sepa.debit.askReason')} />
      <QueryState isInline query={query} skeleton={<RowsSkeleton />}>
        {({ items: reasons }) => (
          <RowGroup>
            {reasons.map((reason) => (
              <ListRow
                key={reason.code ?? 'other'}
                title={describeReason(reason.code)}
                isDisabled={isOffline || isRecording}
                onPress={() => recordReturn(reason)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
