import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useInviteUninvitedClientsMutation } from '@/services/api/generated';

export function InviteAllNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [inviteClients] = useInviteUninvitedClientsMutation();

  async function confirmInvitations() {
    const isConfirmed = await confirm({
      title: t('clients.invitation.confirmTitle', { count }),
      message: t('clients.invitation.confirmMessage'),
      confirmLabel: t('clients.form.invite'),
    });
    if (!isConfirmed) return;
    const { clientCount } = await inviteClients().unwrap();
    showToast(t('clients.invitation.sentCount', { count: clientCount }));
  }

  return (
    <Notice icon="send" message={t('clients.invitation.pending', { count })}>
      <WriteButton
        variant="secondary"
        size="small"
        className="mt-1 self-start"
        label={t('clients.form.invite')}
        onPress={confirmInvitations}
      />
    </Notice>
  );
}
