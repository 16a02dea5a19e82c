import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { Button } from '@/components/ui/Button';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { useAccount, useStudio } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useMarkNotificationReadMutation,
  type NotificationResponse,
} from '@/services/api/generated';
import { getLocalDay } from '@/utils/days';
import { NotificationRow } from './NotificationRow';

type Props = {
  notifications: NotificationResponse[];
  isLoadingMore: boolean;
  onEndReached: () => void;
};

export function InboxList({ notifications, isLoadingMore, onEndReached }: Props) {
  const { formatRelativeDay, getToday } = useFormatters();
  const { timezone } = useStudio();
  const isOffline = useIsOffline();
  const openSubject = useOpenSubject();
  const [markRead] = useMarkNotificationReadMutation();
  const days = notifications.map(({ createdAt }) => getLocalDay(createdAt, timezone));
  const currentYear = getToday().slice(0, 4);

  function openNotification(notification: NotificationResponse) {
    if (!notification.isRead && !isOffline) void markRead({ notificationId: notification.id });
    openSubject(notification);
  }

  return (
    <ListBody
      isGrouped
      data={notifications}
      keyExtractor={({ id }) => id}
      empty={<EmptyInbox />}
      isLoadingMore={isLoadingMore}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const isFirstOfDay = days[index] !== days[index - 1];
        const dateStyle = days[index]?.startsWith(currentYear) ? 'medium' : 'long';
        return (
          <View>
            {isFirstOfDay && (
              <View className={index === 0 ? 'pb-3' : 'py-3'}>
                <SectionTitle title={formatRelativeDay(item.createdAt, dateStyle)} />
              </View>
            )}
            <GroupedRow isFirst={isFirstOfDay} isLast={days[index] !== days[index + 1]}>
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            </GroupedRow>
          </View>
        );
      }}
    />
  );
}

function EmptyInbox() {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <EmptyState
      icon="bell"
      title={t('notifications.inbox.emptyTitle')}
      message={t(`notifications.inbox.emptyMessage.${user.role}`)}
      action={
        <Button
          variant="secondary"
          label={t('notifications.settings.title')}
          onPress={() => router.push('/notification-settings')}
        />
      }
    />
  );
}
