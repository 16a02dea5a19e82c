import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useCreateSepaBatchMutation } from '@/services/api/generated';

export function CreateBatchButton({ onCreated }: { onCreated: (batchId: string) => void }) {
  const { t } = useTranslation();
  const [createSepaBatch] = useCreateSepaBatchMutation();
  const sendWithKey = useIdempotencyKey();

  async function createBatch() {
    const batch = await sendWithKey('batch', (key) =>
      createSepaBatch({ 'Idempotency-Key': key }).unwrap(),
    );
    onCreated(batch.id);
  }

  return (
    <WriteButton
      icon="layers"
      label={t('sepa.ready.create')}
      hint={t('sepa.ready.createHint')}
      onPress={createBatch}
    />
  );
}
