import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { NotificationResponse } from '@/services/api/generated';
import { TOPIC_APPEARANCES } from './topicAppearances';

type Props = { notification: NotificationResponse; onPress: () => void };

export function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { studios } = useAccount();
  const { title, body, isRead, studioName } = notification;
  const { icon, tone } = TOPIC_APPEARANCES[notification.topic];
  const time = formatTime(notification.createdAt);
  const caption = studios.length > 1 ? `${time} · ${studioName}` : time;
  const labelParts = [!isRead && t('notifications.inbox.unread'), title, body, caption];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 p-4 active:opacity-60"
    >
      <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText weight={isRead ? 'medium' : 'bold'} className="flex-1">
            {title}
          </AppText>
          {!isRead && <View className="mt-[5px] h-2.5 w-2.5 rounded-full bg-brandText" />}
        </View>
        <AppText color={isRead ? 'textMuted' : 'text'}>{body}</AppText>
        <AppText variant="caption" color="textMuted" className="pt-0.5">
          {caption}
        </AppText>
      </View>
    </Pressable>
  );
}
