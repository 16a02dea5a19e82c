import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ClientFields,
  toDetailsRequest,
  type ClientValues,
} from '@/components/clients/ClientFields';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useAddClientMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

type Parameters = { name?: string; origin?: 'book-client' };

export default function AddClientScreen() {
  const { t } = useTranslation();
  const { name = '', origin } = useLocalSearchParams<Parameters>();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [addClient] = useAddClientMutation();
  const [sendInvitation, setSendInvitation] = useState(true);
  const form = useForm<ClientValues>({ defaultValues: { name, email: '', phone: '' } });
  const hasEmail = useWatch({ control: form.control, name: 'email' }).trim() !== '';
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const [submit, isSubmitting] = useFormSubmit(form, async (values) => {
    const addClientRequest = { ...toDetailsRequest(values), sendInvitation };
    const client = await sendWithKey(JSON.stringify(values), (key) =>
      addClient({ 'Idempotency-Key': key, addClientRequest }).unwrap(),
    );
    markSaved();
    showToast(t('clients.form.added', { name: client.name }));
    if (origin === 'book-client') goBack();
    else router.replace(`/client/${client.id}`);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('clients.form.addTitle')} />}
      footer={<WriteButton label={t('clients.list.add')} onPress={submit} isBusy={isSubmitting} />}
    >
      <FormBody>
        <ClientFields form={form} emailHint={t('clients.form.emailHint')} onSubmit={submit} />
        <RowGroup>
          <SwitchRow
            icon="send"
            title={t('clients.form.invite')}
            subtitle={t(hasEmail ? 'clients.form.inviteHint' : 'clients.form.inviteNeedsEmail')}
            value={hasEmail && sendInvitation}
            isDisabled={!hasEmail}
            onChange={setSendInvitation}
          />
        </RowGroup>
        <Notice message={t('clients.form.notice')} />
      </FormBody>
    </Screen>
  );
}
