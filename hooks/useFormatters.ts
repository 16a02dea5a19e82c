import { getCalendars } from 'expo-localization';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, getLocalDay, isDay } from '@/utils/days';
import { createFormatters, type DateStyle } from '@/utils/formatters';
import { AccountContext } from './useAccount';
import { useAdapters } from './useAdapters';

/** Formats in the user's language and the studio's time zone. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { getNow } = useAdapters();
  const timeZone = useContext(AccountContext)?.studio?.timezone ?? getDeviceTimeZone();

  return useMemo(() => {
    const formatters = createFormatters(i18n.language, timeZone);
    const getToday = () => getLocalDay(getNow(), timeZone);

    /** "Today", "Tomorrow" or "Yesterday", else the date in `style`. */
    function formatRelativeDay(value: string | Date, style: DateStyle = 'shortWithWeekday') {
      const offset = countDaysBetween(
        getToday(),
        isDay(value) ? value : getLocalDay(value, timeZone),
      );
      if (offset === 0) return t('common.today');
      if (offset === 1) return t('common.tomorrow');
      if (offset === -1) return t('common.yesterday');
      return formatters.formatDate(value, style);
    }

    return { ...formatters, formatRelativeDay, getToday };
  }, [t, i18n.language, timeZone, getNow]);
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
