import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { languages } from '@/translation/languages';

const REASONS = languages.en.translation.sepa.reasons;

function isKnownReason(code: string): code is keyof typeof REASONS {
  return code in REASONS;
}

export function useSepaTexts() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return {
    describeCollection(count: number, collectionDate: string) {
      const date = formatDate(collectionDate, 'short');
      return `${t('sepa.debitCount', { count })} · ${t('sepa.ready.collection', { date })}`;
    },

    /** Keeps the bank's code, which is what the coach finds on the statement. */
    describeReason(code: string | null) {
      if (code === null) return t('sepa.reasons.other');
      return `${t(`sepa.reasons.${isKnownReason(code) ? code : 'other'}`)} (${code})`;
    },
  };
}
