import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { pendingJoinCodeChanged } from '@/store/sessionSlice';
import { extractJoinCode } from '@/utils/joinCodes';

/** The target of a join link. It stores the code, which then survives sign-up and restarts. */
export default function JoinLinkRedirect() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const role = useAppSelector((state) => state.session.user?.role);

  // dismissTo returns to the screens that are already open, where replace would mount them twice.
  useFocusEffect(
    useCallback(() => {
      if (role === 'coach') {
        showToast(t('accounts.join.coachCannotJoin'), 'danger');
        router.dismissTo('/planning');
        return;
      }
      dispatch(pendingJoinCodeChanged(extractJoinCode(code)));
      router.dismissTo(role ? '/join-studio' : '/welcome');
    }, [code, role, dispatch, showToast, t]),
  );
  return null;
}
