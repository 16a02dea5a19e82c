import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { DebitResponse } from '@/services/api/generated';

type Props = {
  debit: DebitResponse;
  /** Why the bank returned the debit. */
  reason?: string;
  onPress?: () => void;
};

export function DebitRow({ debit, reason, onPress }: Props) {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      leading={<Avatar name={debit.clientName} />}
      title={debit.clientName}
      subtitle={
        <>
          {debit.productName}
          {reason && (
            <AppText variant="caption" weight="semibold" color="danger">
              {`\n${reason}`}
            </AppText>
          )}
        </>
      }
      trailing={<AppText variant="label">{formatMoney(debit.amountCents)}</AppText>}
      onPress={onPress}
    />
  );
}
