import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatMethodLabel } from '@/hooks/shop/usePaymentTexts';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useRemovePaymentMethodMutation,
  useSetDefaultPaymentMethodMutation,
  type PaymentMethodResponse,
} from '@/services/api/generated';

type Props = { method: PaymentMethodResponse; onClose: () => void; onReplace: () => void };

export function MethodActions({ method, onClose, onReplace }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [setDefaultMethod] = useSetDefaultPaymentMethodMutation();
  const [removeMethod] = useRemovePaymentMethodMutation();
  const methodId = method.id;
  const isInUse = method.subscriptionNames.length > 0;

  const [makeDefault] = useWriteAction(async () => {
    await setDefaultMethod({ methodId }).unwrap();
    showToast(t('shop.methods.defaultChanged'));
    onClose();
  });

  const [confirmRemoval] = useWriteAction(async () => {
    const isConfirmed = await confirm({
      title: t('shop.methods.removeQuestion', { name: formatMethodLabel(method) }),
      message: t(`shop.methods.removeConsequence.${method.kind}`),
      confirmLabel: t('shop.methods.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMethod({ methodId }).unwrap();
    showToast(t('shop.methods.removed'));
    onClose();
  });

  function openMandate() {
    onClose();
    router.push(`/mandates/${methodId}`);
  }

  return (
    <RowGroup>
      {!method.isDefault && method.isChargeable && (
        <ListRow
          icon="star"
          title={t('shop.methods.makeDefault')}
          subtitle={t('shop.methods.makeDefaultHint')}
          isDisabled={isOffline}
          onPress={makeDefault}
        />
      )}
      {method.kind === 'sepa' && (
        <ListRow icon="file-text" title={t('shop.methods.readMandate')} onPress={openMandate} />
      )}
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('shop.methods.remove')}
        isDisabled={isOffline}
        onPress={isInUse ? onReplace : confirmRemoval}
      />
    </RowGroup>
  );
}
