import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { ClientResponse } from '@/services/api/generated';

export function ContactRows({ client: { phone, email } }: { client: ClientResponse }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  // "+49 (0)171" is dialled without its bracketed zero.
  const dialledNumber = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');

  if (!phone && !email) return null;
  return (
    <RowGroup>
      {phone ? (
        <ListRow
          icon="phone"
          title={t('clients.page.call')}
          subtitle={phone}
          onPress={() => openUrl(`tel:${dialledNumber}`)}
          control={
            <IconButton
              variant="tinted"
              icon="message-circle"
              label={t('clients.page.text')}
              onPress={() => openUrl(`sms:${dialledNumber}`)}
            />
          }
        />
      ) : null}
      {email ? (
        <ListRow
          icon="mail"
          title={t('clients.page.write')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      ) : null}
    </RowGroup>
  );
}
