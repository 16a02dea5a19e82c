import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isApiError } from '@/services/api/errors';
import { getFieldErrorMessage } from '@/translation/errorMessages';
import { useWriteAction } from './useWriteAction';

/**
 * Validates the form, then calls `save`. A server error about one of the form's fields appears
 * under that field, and any other as a toast.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
) {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      if (!isApiError(error)) throw error;
      const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
      if (fieldErrors.length === 0) throw error;
      for (const [name, code] of fieldErrors) {
        const message = getFieldErrorMessage(code, error.details);
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
    }
  });
  return useWriteAction(() => submitForm());
}
