import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StudioPreviewCard } from '@/components/accounts/StudioPreviewCard';
import { WelcomeIllustration } from '@/components/accounts/WelcomeIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RingLogo } from '@/components/ui/RingLogo';
import { useStudioPreview } from '@/hooks/accounts/useStudioPreview';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

const MIN_DISPLAY_TEXT_WIDTH = 360;

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const pendingJoinCode = useAppSelector((state) => state.session.pendingJoinCode);
  const invitingStudio = useStudioPreview(pendingJoinCode).currentData;

  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-1 overflow-hidden rounded-b-sheet"
        style={{ paddingTop: insets.top, backgroundColor: colors.hero }}
      >
        <ScrollView contentContainerClassName="grow justify-between gap-6 px-6 py-6">
          <View className="flex-row items-center gap-2.5">
            <RingLogo size={44} dotColor="headerActive" />
            <AppText variant="title">Rondo</AppText>
          </View>
          {invitingStudio ? (
            <StudioPreviewCard studio={invitingStudio} overline={t('accounts.welcome.invited')} />
          ) : (
            <WelcomeIllustration />
          )}
          <AppText role="heading" variant={width < MIN_DISPLAY_TEXT_WIDTH ? 'title' : 'display'}>
            {t('accounts.welcome.headline')}
          </AppText>
        </ScrollView>
      </View>
      <View className="gap-3 px-5 pt-6" style={{ paddingBottom: insets.bottom + 12 }}>
        <Button label={t('accounts.signUp.title')} onPress={() => router.push('/sign-up')} />
        <Button
          variant="secondary"
          label={t('accounts.signIn.title')}
          hint={t('accounts.welcome.tagline')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </View>
  );
}
