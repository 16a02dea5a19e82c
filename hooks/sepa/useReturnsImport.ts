import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch } from '@/hooks/useAppStore';
import {
  useRecordSepaReturnsMutation,
  useRejectSepaBatchMutation,
  type ReturnsPreviewResponse,
} from '@/services/api/generated';
import { uploadFile } from '@/store/requests';
import { getErrorMessage } from '@/translation/errorMessages';

// The server's limits.
const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_RETURNS_PER_REQUEST = 50;

type ChosenFile = { name: string; preview?: ReturnsPreviewResponse; errorMessage?: string };

export function hasChanges(preview: ReturnsPreviewResponse): boolean {
  return preview.matches.length > 0 || preview.rejectedBatches.length > 0;
}

export function useReturnsImport() {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const dispatch = useAppDispatch();
  const [recordSepaReturns] = useRecordSepaReturnsMutation();
  const [rejectSepaBatch] = useRejectSepaBatchMutation();
  const [chosenFile, setChosenFile] = useState<ChosenFile | null>(null);

  async function chooseFile() {
    const file = await files.pickDocument();
    if (!file) return;
    if (file.content.size > MAX_FILE_BYTES) {
      setChosenFile({ name: file.name, errorMessage: t('sepa.import.tooLarge') });
      return;
    }
    try {
      const upload = uploadFile<ReturnsPreviewResponse>({ url: '/sepa/returns/preview', file });
      setChosenFile({ name: file.name, preview: await dispatch(upload) });
    } catch (error) {
      setChosenFile({ name: file.name, errorMessage: getErrorMessage(error) });
    }
  }

  /** Every request is idempotent, so after a failure the same preview can be applied again. */
  async function applyPreview({ matches, rejectedBatches }: ReturnsPreviewResponse) {
    for (let offset = 0; offset < matches.length; offset += MAX_RETURNS_PER_REQUEST) {
      const returns = matches
        .slice(offset, offset + MAX_RETURNS_PER_REQUEST)
        .map(({ debit, reason }) => ({ debitId: debit.id, code: reason.code }));
      await recordSepaReturns({ recordReturnsRequest: { returns } }).unwrap();
    }
    // Last, because a rejection makes every debit that is not returned ready again.
    for (const { batchId } of rejectedBatches) await rejectSepaBatch({ batchId }).unwrap();
  }

  return { chosenFile, chooseFile, applyPreview };
}
