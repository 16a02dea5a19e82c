import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PurchaseOptionsResponse, PurchaseResponse } from '@/services/api/generated';
import { DeclineWithdrawalForm } from './DeclineWithdrawalForm';
import { RefundForm } from './RefundForm';
import { SettlementForm } from './SettlementForm';

type Props = { purchase: PurchaseResponse; options: PurchaseOptionsResponse };

export function CoachPurchaseActions({ purchase, options }: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'settle' | 'refund' | 'decline' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { canSettle, refund } = options;
  const isWithdrawal = options.withdrawalStatus === 'open';
  const refundTitle = t(
    refund?.methods[0] === 'uncollected'
      ? 'backOffice.refund.cancelTitle'
      : 'backOffice.refund.title',
  );
  const sheet = {
    subtitle: `${purchase.clientName} · ${purchase.productName}`,
    onClose: closeSheet,
  };

  return (
    <>
      {(canSettle || refund || isWithdrawal) && (
        <RowGroup>
          {canSettle && (
            <ListRow
              icon="check-circle"
              title={t('backOffice.settle.title')}
              subtitle={t('backOffice.settle.subtitle')}
              onPress={() => setOpenSheet('settle')}
            />
          )}
          {refund && (
            <ListRow
              icon="corner-up-left"
              title={refundTitle}
              subtitle={t('backOffice.refund.subtitle')}
              onPress={() => setOpenSheet('refund')}
            />
          )}
          {isWithdrawal && (
            <ListRow
              icon="x-circle"
              title={t('backOffice.withdrawal.decline')}
              onPress={() => setOpenSheet('decline')}
            />
          )}
        </RowGroup>
      )}
      <Sheet {...sheet} title={t('backOffice.settle.title')} isOpen={openSheet === 'settle'}>
        <SettlementForm purchase={purchase} onSaved={closeSheet} />
      </Sheet>
      <Sheet {...sheet} title={refundTitle} isOpen={openSheet === 'refund'}>
        {refund && (
          <RefundForm
            purchase={purchase}
            preview={refund}
            isWithdrawal={isWithdrawal}
            onSaved={closeSheet}
          />
        )}
      </Sheet>
      <Sheet {...sheet} title={t('backOffice.withdrawal.decline')} isOpen={openSheet === 'decline'}>
        <DeclineWithdrawalForm purchaseId={purchase.id} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
