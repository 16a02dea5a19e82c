import { useState } from 'react';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch } from '@/hooks/useAppStore';
import { isApiError, type ApiError } from '@/services/api/errors';
import type {
  ApplyImportRequest,
  ClientImportResponse,
  ColumnAssignment,
  ImportCounts,
  ImportOptionsRequest,
  ImportPreviewResponse,
} from '@/services/api/generated';
import { sendRequest, uploadFile } from '@/store/requests';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// 10,000 rows can take longer than the timeout of an ordinary request.
const IMPORT_TIMEOUT_MS = 120_000;
const FILE_TOO_LARGE: ApiError = {
  status: 413,
  code: 'import_too_large',
  message: `file exceeds ${MAX_FILE_BYTES} bytes`,
};

export type Upload = ClientImportResponse & { fileName: string };
export type DateQuestion = { example: string; dayFirst: string; monthFirst: string };

/** The file and what the coach has chosen for it so far. */
export type ImportDraft = { upload: Upload; options: ImportOptionsRequest };

export type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; draft: ImportDraft }
  | { name: 'dates'; draft: ImportDraft; question: DateQuestion }
  | { name: 'review'; draft: ImportDraft; preview: ImportPreviewResponse }
  | { name: 'result'; result: ImportCounts };

function getSuggestedMapping({ columns }: ClientImportResponse): ColumnAssignment[] {
  return columns.flatMap(({ index, suggestedField }) =>
    suggestedField ? [{ index, field: suggestedField }] : [],
  );
}

/** The steps of an import. Each action rejects with an ApiError and then stays on its step. */
export function useClientImport() {
  const dispatch = useAppDispatch();
  const { files } = useAdapters();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });

  function postOptions<Response>(url: string, body: ImportOptionsRequest | ApplyImportRequest) {
    return dispatch(
      sendRequest<Response>({ url, method: 'POST', body, timeout: IMPORT_TIMEOUT_MS }),
    );
  }

  async function chooseFile() {
    const file = await files.pickDocument();
    if (!file) return;
    if (file.content.size > MAX_FILE_BYTES) throw FILE_TOO_LARGE;
    const response = await dispatch(
      uploadFile<ClientImportResponse>({ url: '/client-imports', file }),
    );
    const upload = { ...response, fileName: file.name };
    const options = { mapping: getSuggestedMapping(response) };
    setStep({ name: 'columns', draft: { upload, options } });
  }

  async function previewDraft(draft: ImportDraft) {
    try {
      const url = `/client-imports/${draft.upload.id}/preview`;
      const preview = await postOptions<ImportPreviewResponse>(url, draft.options);
      setStep({ name: 'review', draft, preview });
    } catch (error) {
      if (!isApiError(error) || error.code !== 'import_date_order_required') throw error;
      setStep({ name: 'dates', draft, question: error.details as DateQuestion });
    }
  }

  async function applyImport(importId: string, request: ApplyImportRequest) {
    const result = await postOptions<ImportCounts>(`/client-imports/${importId}/apply`, request);
    setStep({ name: 'result', result });
  }

  function goToPreviousStep() {
    const isAfterColumns = step.name === 'dates' || step.name === 'review';
    setStep(isAfterColumns ? { name: 'columns', draft: step.draft } : { name: 'file' });
  }

  return { step, chooseFile, previewDraft, applyImport, goToPreviousStep };
}
