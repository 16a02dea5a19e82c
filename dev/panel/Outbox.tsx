import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useWriteAction } from '@/hooks/useWriteAction';
import { callDevServer } from './useDevState';

const EMAIL_COUNT = 10;

type Email = { recipient: string; subject: string; text: string };

export function Outbox() {
  const [emails, setEmails] = useState<Email[]>();
  const [loadEmails, isLoading] = useWriteAction(async () => {
    const allEmails = await callDevServer<Email[]>('GET', '/outbox');
    setEmails(allEmails.slice(-EMAIL_COUNT).reverse());
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="mail"
        label="Read the outbox"
        hint={emails?.length === 0 ? 'No e-mail has been sent.' : undefined}
        isBusy={isLoading}
        onPress={loadEmails}
      />
      {emails?.map((email, index) => (
        <Card key={index} className="gap-1">
          <AppText variant="caption" color="textMuted">
            {email.recipient}
          </AppText>
          <AppText variant="label">{email.subject}</AppText>
          <AppText selectable>{email.text}</AppText>
        </Card>
      ))}
    </>
  );
}
