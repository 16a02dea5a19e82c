import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import {
  useRemoveClientMutation,
  useUpdateClientMutation,
  type ClientResponse,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { ClientFields, toDetailsRequest, type ClientValues } from './ClientFields';

type Props = { client: ClientResponse; isOpen: boolean; onClose: () => void };

export function EditClientSheet({ client, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirm = useConfirm();
  const [removeClient] = useRemoveClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const form = useForm<ClientValues>({
    values: { name: client.name, email: client.email ?? '', phone: client.phone },
  });
  const [submit, isSubmitting] = useFormSubmit(form, async (values) => {
    const { id, name } = await updateClient({
      clientId: client.id,
      clientDetailsRequest: toDetailsRequest(values),
    }).unwrap();
    onClose();
    showToast(id === client.id ? t('clients.form.saved') : t('clients.form.merged', { name }));
    if (id !== client.id) router.setParams({ clientId: id });
  });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('clients.remove.title', { name: client.name }),
      message: t('clients.remove.message'),
      confirmLabel: t('clients.remove.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeClient({ clientId: client.id }).unwrap();
    onClose();
    showToast(t('clients.remove.done'));
    goBack();
  }

  return (
    <Sheet
      title={t('clients.form.editTitle')}
      isOpen={isOpen}
      onClose={() => {
        form.reset();
        onClose();
      }}
    >
      <ClientFields form={form} emailHint={t('clients.form.mergeHint')} onSubmit={submit} />
      <WriteButton label={t('common.actions.save')} onPress={submit} isBusy={isSubmitting} />
      <WriteButton variant="danger" label={t('clients.remove.action')} onPress={confirmRemoval} />
    </Sheet>
  );
}
