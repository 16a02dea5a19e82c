import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportDataRow } from '@/components/accounts/ExportDataRow';
import { LinkRow } from '@/components/accounts/LinkRow';
import { StudioLinks } from '@/components/accounts/StudioLinks';
import { VerifyEmailCard } from '@/components/accounts/VerifyEmailCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useAccount } from '@/hooks/useAccount';
import { languages } from '@/translation/languages';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user, studio } = useAccount();
  const signOut = useSignOut();

  return (
    <Screen header={<ScreenHeader title={t('accounts.profile.title')} />}>
      <ScrollBody>
        <Card
          className="flex-row items-center gap-3"
          accessibilityLabel={t('accounts.profile.edit')}
          onPress={() => router.push('/edit-profile')}
        >
          <Avatar name={user.name} photoUrl={user.photoUrl} size={64} />
          <View className="flex-1">
            <AppText variant="subheading" numberOfLines={2}>
              {user.name}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {user.email}
            </AppText>
            <AppText variant="caption" weight="semibold" color="brandText">
              {t('accounts.profile.edit')}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </Card>
        <VerifyEmailCard />

        <SectionTitle title={t('accounts.profile.studio')} />
        <StudioLinks />

        <SectionTitle title={t('accounts.profile.preferences')} />
        <RowGroup>
          <LinkRow
            href="/language"
            icon="globe"
            title={t('accounts.profile.language')}
            subtitle={languages[user.locale].nativeName}
          />
          {studio && (
            <LinkRow
              href="/notification-settings"
              icon="bell"
              title={t('accounts.profile.notifications')}
            />
          )}
          {studio && (
            <LinkRow href="/calendar" icon="calendar" title={t('accounts.profile.calendar')} />
          )}
        </RowGroup>

        <SectionTitle title={t('accounts.profile.account')} />
        <RowGroup>
          <LinkRow href="/change-password" icon="lock" title={t('accounts.changePassword.title')} />
          <ExportDataRow />
          <LinkRow
            href="/delete-account"
            icon="trash-2"
            tone="danger"
            title={t('accounts.deletion.title')}
          />
        </RowGroup>

        <Button
          variant="secondary"
          icon="log-out"
          className="mt-2"
          label={t('accounts.profile.signOut')}
          hint={t('accounts.profile.version', { version: Constants.expoConfig?.version })}
          onPress={signOut}
        />
      </ScrollBody>
    </Screen>
  );
}
