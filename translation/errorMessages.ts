import type { ParseKeys } from 'i18next';
import { isApiError } from '@/services/api/errors';
import { i18n } from './i18n';
import { languages } from './languages';

// Each area translates the codes that it raises, under `<area>.errors.<code>`.
const AREA_NAMES = Object.keys(languages.en.translation);

export function translateErrorCode(code: string, details?: Record<string, string | number> | null) {
  const key = AREA_NAMES.map((area) => `${area}.errors.${code}`).find((key) =>
    i18n.exists(key, { ...details }),
  );
  return key && (i18n.t(key as ParseKeys, { ...details } as never) as unknown as string);
}

export function getFieldErrorMessage(
  code: string,
  details?: Record<string, string | number> | null,
) {
  return translateErrorCode(code, details) ?? i18n.t('common.errors.validation_failed');
}

export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('common.errors.internal_error');
  const [fieldCode] = Object.values(error.fields ?? {});
  if (fieldCode) return getFieldErrorMessage(fieldCode, error.details);
  return translateErrorCode(error.code, error.details) ?? i18n.t('common.errors.internal_error');
}
