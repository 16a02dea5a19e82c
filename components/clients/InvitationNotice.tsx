import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useInviteClientMutation, type ClientResponse } from '@/services/api/generated';

const BUTTON = { variant: 'secondary', size: 'small', className: 'mt-1 self-start' } as const;

type Props = { client: ClientResponse; onEdit: () => void };

export function InvitationNotice({ client, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const [inviteClient] = useInviteClientMutation();
  const title = t('clients.noAccount');

  async function sendInvitation() {
    await inviteClient({ clientId: client.id }).unwrap();
    showToast(t('clients.invitation.sent'));
  }

  if (!client.email) {
    return (
      <Notice icon="user-plus" title={title} message={t('clients.invitation.needsEmail')}>
        <WriteButton {...BUTTON} label={t('clients.invitation.addEmail')} onPress={onEdit} />
      </Notice>
    );
  }
  const message = client.invitedAt
    ? t('clients.invitation.sentOn', { date: formatDate(client.invitedAt) })
    : t('clients.invitation.notSent');
  return (
    <Notice icon="user-plus" title={title} message={message}>
      {client.canInvite && (
        <WriteButton
          {...BUTTON}
          label={t(client.invitedAt ? 'clients.invitation.sendAgain' : 'clients.invitation.send')}
          onPress={sendInvitation}
        />
      )}
    </Notice>
  );
}
