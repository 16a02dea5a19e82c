import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useGetUnreadCountQuery } from '@/services/api/generated';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const count = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  const label =
    count > 0 ? t('notifications.inbox.buttonLabel', { count }) : t('notifications.inbox.title');

  return (
    <View>
      <IconButton
        icon="bell"
        variant="header"
        label={label}
        onPress={() => router.push('/inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="absolute -right-1 -top-1 min-w-[22px] items-center rounded-full border-2 border-header bg-headerActive px-1"
          style={{ pointerEvents: 'none' }}
        >
          <AppText variant="caption" weight="bold" color="onHeaderActive" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}
