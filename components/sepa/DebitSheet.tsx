import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { DebitResponse } from '@/services/api/generated';
import { ReturnReasonList } from './ReturnReasonList';

type Props = { debit: DebitResponse; isOpen: boolean; onClose: () => void };

export function DebitSheet({ debit, isOpen, onClose }: Props) {
  return (
    <Sheet title={debit.clientName} subtitle={debit.productName} isOpen={isOpen} onClose={onClose}>
      <DebitDetails key={debit.id} debit={debit} onClose={onClose} />
    </Sheet>
  );
}

function DebitDetails({ debit, onClose }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeReason } = useSepaTexts();
  const [isAskingReason, setIsAskingReason] = useState(false);

  function openPage(href: Href) {
    onClose();
    router.push(href);
  }

  if (isAskingReason) return <ReturnReasonList debit={debit} onRecorded={onClose} />;
  return (
    <>
      {debit.status === 'returned' && (
        <Notice tone="danger" icon="corner-down-left" message={describeReason(debit.returnCode)} />
      )}
      <Card className="gap-2">
        <DetailRow label={t('sepa.debit.amount')} value={formatMoney(debit.amountCents)} />
        <DetailRow label={t('sepa.fields.iban')} value={debit.maskedIban} />
        <DetailRow label={t('sepa.debit.reference')} value={debit.reference} />
      </Card>
      <RowGroup>
        <ListRow
          icon="user"
          title={t('sepa.debit.openClient')}
          onPress={() => openPage(`/client/${debit.clientId}`)}
        />
        <ListRow
          icon="file-text"
          title={t('sepa.debit.openMandate')}
          onPress={() => openPage(`/mandates/${debit.paymentMethodId}`)}
        />
      </RowGroup>
      {(debit.status === 'sent' || debit.status === 'paid') && (
        <WriteButton
          variant="danger"
          label={t('sepa.debit.markReturned')}
          onPress={() => setIsAskingReason(true)}
        />
      )}
    </>
  );
}
