import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch, useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useRegenerateJoinCodeMutation } from '@/services/api/generated';
import { reloadStudios } from '@/store/sessionThunks';

export function RegenerateCodeRow({ studioId }: { studioId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [regenerateJoinCode] = useRegenerateJoinCodeMutation();
  const [replaceCode] = useWriteAction(async () => {
    const isConfirmed = await confirm({
      title: t('accounts.share.regenerateTitle'),
      message: t('accounts.share.regenerateMessage'),
      confirmLabel: t('accounts.share.regenerateConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await regenerateJoinCode({ studioId }).unwrap();
    await dispatch(reloadStudios());
    showToast(t('accounts.share.regenerated'));
  });

  return (
    <ListRow
      icon="refresh-cw"
      title={t('accounts.share.regenerate')}
      subtitle={t(isOffline ? 'common.offline.hint' : 'accounts.share.regenerateHint')}
      isDisabled={isOffline}
      onPress={replaceCode}
    />
  );
}
