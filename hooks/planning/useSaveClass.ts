import { router } from 'expo-router';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStudio } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { isApiError } from '@/services/api/errors';
import {
  useCreateEventMutation,
  useUpdateEventMutation,
  type EventResponse,
  type EventSeriesResponse,
  type UpdateEventRequest,
} from '@/services/api/generated';
import { getErrorMessage } from '@/translation/errorMessages';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type ClassFormValues,
} from '@/services/planning/classForm';
import { goBack } from '@/utils/navigation';

/** Creates a class, or updates `event`, and then leaves the editor. */
export function useSaveClass(
  form: UseFormReturn<ClassFormValues>,
  initialValues: ClassFormValues,
  event: EventResponse | undefined,
  series: EventSeriesResponse | undefined,
) {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const confirm = useConfirm();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  async function createClass(values: ClassFormValues) {
    const createEventRequest = buildCreateRequest(values, timezone);
    await sendWithKey(JSON.stringify(createEventRequest), (key) =>
      createEvent({ 'Idempotency-Key': key, createEventRequest }).unwrap(),
    );
    showToast(t(values.repeat.isOn ? 'planning.editor.seriesCreated' : 'planning.editor.created'));
    allowLeaving();
    router.dismissTo(`/planning?day=${values.day}`);
  }

  async function updateClass(eventId: string, request: UpdateEventRequest): Promise<void> {
    const { error } = await updateEvent({ eventId, updateEventRequest: request });
    if (isApiError(error) && error.code === 'would_cancel_bookings') {
      const isConfirmed = await confirm({
        title: t('planning.closure.confirmTitle', { count: Number(error.details?.classCount) }),
        message: t('planning.cancel.refunds', { count: Number(error.details?.clientCount) }),
        confirmLabel: t('planning.editor.saveAndCancel'),
        cancelLabel: t('common.discard.keep'),
        isDestructive: true,
      });
      if (isConfirmed) await updateClass(eventId, { ...request, allowCancellation: true });
      return;
    }
    if (error) throw error;
    showToast(t('planning.editor.saved'));
    allowLeaving();
    goBack();
  }

  return useFormSubmit(form, async (values) => {
    try {
      await (event
        ? updateClass(event.id, buildUpdateRequest(values, initialValues, series, timezone))
        : createClass(values));
    } catch (error) {
      // The API's startAt is two fields here.
      if (isApiError(error) && error.fields?.startAt) {
        form.setError('day', { message: getErrorMessage(error) });
      }
      throw error;
    }
  });
}
