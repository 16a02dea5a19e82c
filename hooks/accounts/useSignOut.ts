import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { sendRequest } from '@/store/requests';
import { endSession } from '@/store/sessionThunks';

export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  return async function signOut() {
    const isConfirmed = await confirm({
      title: t('accounts.profile.signOutTitle'),
      message: t('accounts.profile.signOutMessage'),
      confirmLabel: t('accounts.profile.signOut'),
    });
    if (!isConfirmed) return;
    // Settled, not awaited in turn: the device must forget the token even when it is offline.
    await Promise.allSettled([
      dispatch(sendRequest({ url: '/auth/signout', method: 'POST' })),
      dispatch(endSession()),
    ]);
  };
}
