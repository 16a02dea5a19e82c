import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/accounts/LinkRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenStudio } from '@/hooks/accounts/useOpenStudio';
import { useAccount } from '@/hooks/useAccount';

export default function StudiosScreen() {
  const { t } = useTranslation();
  const { user, studios, studio: selectedStudio } = useAccount();
  const openStudio = useOpenStudio();
  if (user.role === 'coach') return <Redirect href="/" />;

  return (
    <Screen header={<ScreenHeader title={t('accounts.studios.title')} />}>
      <ScrollBody>
        <View role="radiogroup" className="gap-3">
          {studios.map(({ id, name, photoUrl, coachName, isClosed }) => (
            <ChoiceCard
              key={id}
              leading={<Avatar name={name} photoUrl={photoUrl} />}
              title={name}
              subtitle={
                isClosed
                  ? t('accounts.studios.closed')
                  : t('accounts.join.withCoach', { name: coachName })
              }
              isSelected={id === selectedStudio?.id}
              onPress={() => openStudio(id)}
            />
          ))}
        </View>
        <RowGroup>
          <LinkRow href="/join-studio" icon="plus" title={t('accounts.studios.joinAnother')} />
        </RowGroup>
        <AppText variant="caption" color="textMuted" className="px-1">
          {t('accounts.studios.hint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
