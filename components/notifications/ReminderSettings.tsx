import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { preferencesChanged } from '@/store/preferencesSlice';
import { requestReminderPermission } from '@/store/reminderThunks';

const LEAD_MINUTES_OPTIONS = [30, 60, 120, 180, 720, 1440];

export function ReminderSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.preferences.areRemindersEnabled);
  return (
    <>
      <SectionTitle title={t('notifications.reminders.title')} />
      <RowGroup>
        <SwitchRow
          icon="bell"
          title={t('notifications.reminders.switch')}
          subtitle={t('notifications.reminders.switchDescription')}
          value={isEnabled}
          onChange={(areRemindersEnabled) => dispatch(preferencesChanged({ areRemindersEnabled }))}
        />
        {isEnabled && <LeadTimeChoices />}
      </RowGroup>
      {isEnabled && <PermissionNotice />}
    </>
  );
}

function LeadTimeChoices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedMinutes = useAppSelector((state) => state.preferences.reminderLeadMinutes);
  const label = t('notifications.reminders.leadTime');
  return (
    <View className="gap-2.5 p-4">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {LEAD_MINUTES_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            label={
              minutes < 60
                ? t('common.minutes', { count: minutes })
                : t('notifications.reminders.hours', { count: minutes / 60 })
            }
            isSelected={minutes === selectedMinutes}
            onPress={() => dispatch(preferencesChanged({ reminderLeadMinutes: minutes }))}
          />
        ))}
      </View>
    </View>
  );
}

function PermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.preferences.reminderPermission);
  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'info'}
      icon="bell-off"
      message={t(`notifications.reminders.${permission}.message`)}
    >
      <Button
        variant="secondary"
        size="small"
        className="mt-1 self-start"
        label={t(`notifications.reminders.${permission}.action`)}
        onPress={() => (isDenied ? Linking.openSettings() : dispatch(requestReminderPermission()))}
      />
    </Notice>
  );
}
