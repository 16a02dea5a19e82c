import { useTranslation } from 'react-i18next';
import { MAX_PRICE_CENTS, parsePriceCents } from '@/utils/prices';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_PATTERN = /^\+?[0-9 ()./-]{5,25}$/;

type TextRule = { validate: (text: string) => true | string };

/** react-hook-form rules for text fields, with the server's limits. */
export function useFieldRules() {
  const { t } = useTranslation();

  function createRule(isValid: (text: string) => boolean, message: string, isOptional: boolean) {
    const rule: TextRule = {
      validate: (text) => {
        if (text.trim() === '') return isOptional || t('common.validation.required');
        return isValid(text.trim()) || message;
      },
    };
    return rule;
  }

  return {
    text: (max = 60, { isOptional = false } = {}) =>
      createRule(
        (text) => [...text].length <= max,
        t('common.validation.maxLength', { max }),
        isOptional,
      ),
    email: ({ isOptional = false } = {}) =>
      createRule((text) => EMAIL_PATTERN.test(text), t('common.validation.email'), isOptional),
    phone: ({ isOptional = true } = {}) =>
      createRule((text) => PHONE_PATTERN.test(text), t('common.validation.phone'), isOptional),
    integer: (min: number, max: number, { isOptional = false } = {}) =>
      createRule(
        (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
        t('common.validation.range', { min, max }),
        isOptional,
      ),
    price: () =>
      createRule(
        (text) => (parsePriceCents(text) ?? Infinity) <= MAX_PRICE_CENTS,
        t('common.validation.price'),
        false,
      ),
  };
}
