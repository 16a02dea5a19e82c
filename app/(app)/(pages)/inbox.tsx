import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { InboxList } from '@/components/notifications/InboxList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { usePagedList } from '@/hooks/usePagedList';
import {
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  type NotificationResponse,
} from '@/services/api/generated';

export default function InboxScreen() {
  const { t } = useTranslation();
  const inbox = usePagedList<NotificationResponse>('/me/notifications');
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const until = inbox.data?.[0]?.createdAt;

  const settingsButton = (
    <IconButton
      icon="sliders"
      label={t('notifications.settings.title')}
      onPress={() => router.push('/notification-settings')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('notifications.inbox.title')} action={settingsButton} />}
      footer={
        until && unreadCount > 0 ? (
          <WriteButton
            variant="secondary"
            icon="check"
            label={t('notifications.inbox.markAllRead')}
            onPress={() => markAllRead({ markAllReadRequest: { until } }).unwrap()}
          />
        ) : null
      }
    >
      <QueryState query={inbox} skeleton={<RowsSkeleton />}>
        {(notifications) => (
          <InboxList
            notifications={notifications}
            isLoadingMore={inbox.isLoadingMore}
            onEndReached={inbox.loadMore}
          />
        )}
      </QueryState>
    </Screen>
  );
}
