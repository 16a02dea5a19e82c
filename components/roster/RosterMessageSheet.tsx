import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { Sheet } from '@/components/ui/Sheet';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useSendRosterMessageMutation, type EventResponse } from '@/services/api/generated';

type Props = { event: EventResponse; isOpen: boolean; onClose: () => void };

export function RosterMessageSheet({ event, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const showToast = useToast();
  const [sendMessage] = useSendRosterMessageMutation();
  const sendWithKey = useIdempotencyKey();
  const [includeWaitlist, setIncludeWaitlist] = useState(false);
  const form = useForm({ defaultValues: { text: '' } });
  const clientCount = event.bookedCount + (includeWaitlist ? event.waitlistCount : 0);

  function resetAndClose() {
    form.reset();
    onClose();
  }

  const [submit] = useFormSubmit(form, async ({ text }) => {
    const rosterMessageRequest = { text, includeWaitlist };
    const { recipientCount } = await sendWithKey(JSON.stringify(rosterMessageRequest), (key) =>
      sendMessage({ 'Idempotency-Key': key, eventId: event.id, rosterMessageRequest }).unwrap(),
    );
    showToast(t('planning.message.sent', { count: recipientCount }));
    resetAndClose();
  });

  return (
    <Sheet
      title={t('planning.message.title')}
      subtitle={t('planning.message.channels')}
      isOpen={isOpen}
      onClose={resetAndClose}
    >
      <FormTextField
        form={form}
        name="text"
        label={t('planning.message.text')}
        placeholder={t('planning.message.example')}
        rules={rules.text(2000)}
        multiline
      />
      {event.waitlistCount > 0 && (
        <Checkbox
          label={t('planning.message.includeWaitlist')}
          isChecked={includeWaitlist}
          onChange={setIncludeWaitlist}
        />
      )}
      <WriteButton
        icon="send"
        label={t('planning.message.send', { count: clientCount })}
        onPress={submit}
      />
    </Sheet>
  );
}
