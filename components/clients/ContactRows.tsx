import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/hooks/useToast';
import type { ClientResponse } from '@/services/api/generated';

export function ContactRows({ client: { phone, email } }: { client: ClientResponse }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // "+49 (0)171" is dialled without its bracketed zero.
  const dialledNumber = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast(t('clients.page.cannotOpen'), 'danger'));
  }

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
