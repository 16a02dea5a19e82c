import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCalendarActions } from '@/hooks/notifications/useCalendarActions';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useWriteAction } from '@/hooks/useWriteAction';
import type { CalendarFeedResponse } from '@/services/api/generated';
import { CalendarIllustration } from './CalendarIllustration';

export function CalendarFeedDetails({ feed }: { feed: CalendarFeedResponse | null }) {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const isOffline = useIsOffline();
  const actions = useCalendarActions();
  const [copyLink] = useWriteAction(actions.copyLink);
  const [revokeLink] = useWriteAction(actions.revokeLink);

  return (
    <ScrollBody>
      <Card className="gap-4">
        <CalendarIllustration />
        <View className="gap-1">
          <AppText role="heading" variant="heading">
            {t(`notifications.calendar.headline.${role}`)}
          </AppText>
          <AppText color="textMuted">{t(`notifications.calendar.message.${role}`)}</AppText>
        </View>
      </Card>
      <RowGroup>
        {feed && <SyncStatus lastFetchedAt={feed.lastFetchedAt} />}
        <ListRow
          icon="copy"
          title={t('notifications.calendar.copy')}
          isDisabled={isOffline}
          onPress={copyLink}
        />
        {feed && (
          <ListRow
            icon="slash"
            tone="danger"
            title={t('notifications.calendar.revoke')}
            isDisabled={isOffline}
            onPress={revokeLink}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="refresh-cw"
          title={t('notifications.calendar.updatesTitle')}
          subtitle={t('notifications.calendar.updatesMessage')}
        />
        <ListRow
          icon="lock"
          title={t('notifications.calendar.privacyTitle')}
          subtitle={t('notifications.calendar.privacyMessage')}
        />
      </RowGroup>
    </ScrollBody>
  );
}

function SyncStatus({ lastFetchedAt }: { lastFetchedAt: string | null }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  if (!lastFetchedAt) {
    return (
      <ListRow
        icon="link"
        tone="info"
        title={t('notifications.calendar.linkReady')}
        subtitle={t('notifications.calendar.neverSynced')}
      />
    );
  }
  const time = `${formatRelativeDay(lastFetchedAt, 'short')}, ${formatTime(lastFetchedAt)}`;
  return (
    <ListRow
      icon="check"
      tone="success"
      title={t('notifications.calendar.connected')}
      subtitle={t('notifications.calendar.lastSync', { time })}
    />
  );
}
