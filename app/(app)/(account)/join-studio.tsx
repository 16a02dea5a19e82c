import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinStudioForm } from '@/components/accounts/JoinStudioForm';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader, TabHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { pendingJoinCodeChanged } from '@/store/sessionSlice';

export default function JoinStudioScreen() {
  const { t } = useTranslation();
  const { user, studio } = useAccount();
  const dispatch = useAppDispatch();
  const pendingJoinCode = useAppSelector((state) => state.session.pendingJoinCode) ?? '';
  // Leaving the screen answers the invitation, whether the client joined or not.
  useEffect(() => () => void dispatch(pendingJoinCodeChanged(null)), [dispatch]);

  const title = t('accounts.join.title');
  const header = studio ? (
    <ScreenHeader title={title} onBack={leaveScreen} />
  ) : (
    <TabHeader
      overline={user.name}
      title={title}
      actions={
        <IconButton
          icon="settings"
          variant="header"
          label={t('accounts.profile.title')}
          onPress={() => router.push('/profile')}
        />
      }
    />
  );
  return <JoinStudioForm key={pendingJoinCode} header={header} initialCode={pendingJoinCode} />;
}

/** Avoids "/", which leads back here while a code is pending. */
function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/schedule');
}
