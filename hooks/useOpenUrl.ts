import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

/** Opens `url` in another app, or shows a toast when no installed app handles its scheme. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('common.cannotOpenLink'), 'danger'));
}
