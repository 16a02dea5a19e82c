import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useSaveClientNoteMutation, type ClientResponse } from '@/services/api/generated';

const MAX_NOTE_LENGTH = 2000;

export function PrivateNote({ client }: { client: ClientResponse }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const rules = useFieldRules();
  const sendWithKey = useIdempotencyKey();
  const [saveNote] = useSaveClientNoteMutation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ values: { note: client.note } });

  const [submit] = useFormSubmit(form, async (values) => {
    const { note } = await sendWithKey(values.note, (key) =>
      saveNote({ clientId: client.id, 'Idempotency-Key': key, clientNoteRequest: values }).unwrap(),
    );
    form.reset({ note });
    setIsOpen(false);
    showToast(t('clients.note.saved'));
  });

  return (
    <>
      <Card onPress={() => setIsOpen(true)} className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name="lock" size={14} color="textMuted" />
          <AppText variant="label" className="flex-1">
            {t('clients.note.title')}
          </AppText>
          <Icon name="edit-2" size={16} color="brandText" />
        </View>
        <AppText color={client.note ? 'text' : 'textMuted'} numberOfLines={6}>
          {client.note || t('clients.note.empty')}
        </AppText>
      </Card>
      <Sheet
        title={t('clients.note.title')}
        subtitle={t('clients.note.hint')}
        isOpen={isOpen}
        onClose={() => {
          form.reset();
          setIsOpen(false);
        }}
      >
        <FormTextField
          form={form}
          name="note"
          label={t('clients.note.label')}
          placeholder={t('clients.note.empty')}
          rules={rules.text(MAX_NOTE_LENGTH, { isOptional: true })}
          multiline
        />
        <WriteButton label={t('common.actions.save')} onPress={submit} />
      </Sheet>
    </>
  );
}
