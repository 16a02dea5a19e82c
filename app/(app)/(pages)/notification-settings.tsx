import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmailSettings } from '@/components/notifications/EmailSettings';
import { ReminderSettings } from '@/components/notifications/ReminderSettings';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <ScrollBody>
        {user.role === 'client' && <ReminderSettings />}
        <EmailSettings />
      </ScrollBody>
    </Screen>
  );
}
