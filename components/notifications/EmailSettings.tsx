import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useIsOffline } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  api,
  useListNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
  type PreferenceResponse,
} from '@/services/api/generated';
import { TOPIC_APPEARANCES } from './topicAppearances';

export function EmailSettings() {
  const { t } = useTranslation();
  const { email, role } = useAccount().user;
  const query = useListNotificationPreferencesQuery();
  return (
    <>
      <View>
        <SectionTitle title={t('notifications.settings.emailTitle')} />
        <AppText color="textMuted">{t('notifications.settings.emailMessage', { email })}</AppText>
      </View>
      <QueryState
        isInline
        query={query}
        skeleton={<RowsSkeleton count={role === 'coach' ? 1 : 6} />}
      >
        {({ items }) => (
          <RowGroup>
            {items.map((preference) => (
              <TopicSwitch key={preference.topic} preference={preference} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <AppText variant="caption" color="textMuted">
        {t('notifications.settings.requiredEmails')}
      </AppText>
    </>
  );
}

function TopicSwitch({ preference }: { preference: PreferenceResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [setPreference, { isLoading, originalArgs }] = useSetNotificationPreferenceMutation();
  const { topic } = preference;
  const pendingValue = isLoading ? originalArgs?.preferenceRequest.isEmailEnabled : undefined;

  const [savePreference] = useWriteAction(async (isEmailEnabled: boolean) => {
    await setPreference({ topic, preferenceRequest: { isEmailEnabled } }).unwrap();
    // Until the refetch lands, the switch would otherwise jump back.
    dispatch(
      api.util.updateQueryData('listNotificationPreferences', undefined, ({ items }) => {
        for (const item of items) if (item.topic === topic) item.isEmailEnabled = isEmailEnabled;
      }),
    );
  });

  return (
    <SwitchRow
      icon={TOPIC_APPEARANCES[topic].icon}
      title={t(`notifications.topics.${topic}.title`)}
      subtitle={t(`notifications.topics.${topic}.description`)}
      value={pendingValue ?? preference.isEmailEnabled}
      isDisabled={isOffline}
      onChange={savePreference}
    />
  );
}
