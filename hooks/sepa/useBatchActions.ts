import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import {
  useDiscardSepaBatchMutation,
  useMarkSepaBatchSentMutation,
  useRejectSepaBatchMutation,
  type BatchResponse,
} from '@/services/api/generated';
import { shareServerFile } from '@/store/requests';
import { goBack } from '@/utils/navigation';

export type BatchActions = ReturnType<typeof useBatchActions>;

export function useBatchActions(batch: BatchResponse) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [markSepaBatchSent] = useMarkSepaBatchSentMutation();
  const [discardSepaBatch] = useDiscardSepaBatchMutation();
  const [rejectSepaBatch] = useRejectSepaBatchMutation();
  const [hasSharedFile, setHasSharedFile] = useState(false);
  const batchId = batch.id;

  async function shareFile() {
    const url = `/sepa/batches/${batchId}/file`;
    await dispatch(shareServerFile({ url, name: batch.fileName, mimeType: 'application/xml' }));
    setHasSharedFile(true);
  }

  async function markSent() {
    const isConfirmed = await confirm({
      title: t('sepa.batch.markSentTitle'),
      message: t('sepa.batch.markSentMessage', { amount: formatMoney(batch.totalCents) }),
      confirmLabel: t('sepa.batch.markSentConfirm'),
    });
    if (!isConfirmed) return;
    await markSepaBatchSent({ batchId }).unwrap();
    showToast(t('sepa.batch.markedSent'));
  }

  async function releaseDebits(action: 'discard' | 'reject') {
    const isConfirmed = await confirm({
      title: t(`sepa.batch.${action}Title`),
      message: t(`sepa.batch.${action}Message`),
      confirmLabel: t(`sepa.batch.${action}Confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const releaseBatch = action === 'discard' ? discardSepaBatch : rejectSepaBatch;
    await releaseBatch({ batchId }).unwrap();
    showToast(t('sepa.batch.released'));
    goBack();
  }

  return {
    hasSharedFile,
    shareFile,
    markSent,
    discardBatch: () => releaseDebits('discard'),
    rejectBatch: () => releaseDebits('reject'),
  };
}
