import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import {
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} from '@/services/api/generated';

/** Android has no handler for webcal links. Its calendar subscribes through Google's page. */
function buildSubscriptionUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?/, 'webcal');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}

export function useCalendarActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  // Returns the existing feed when there is one.
  const [createFeed] = useCreateCalendarFeedMutation();
  const [revokeFeed] = useRevokeCalendarFeedMutation();

  async function addToCalendar() {
    const { url } = await createFeed().unwrap();
    await Linking.openURL(buildSubscriptionUrl(url)).catch(() =>
      showToast(t('notifications.calendar.openFailed'), 'danger'),
    );
  }

  async function copyLink() {
    const { url } = await createFeed().unwrap();
    await setStringAsync(url);
    showToast(t('notifications.calendar.copied'));
  }

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('notifications.calendar.revokeTitle'),
      message: t('notifications.calendar.revokeMessage'),
      confirmLabel: t('notifications.calendar.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeFeed().unwrap();
    showToast(t('notifications.calendar.revoked'));
  }

  return { addToCalendar, copyLink, revokeLink };
}
