import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { PaymentMethodPicker } from '@/components/shop/PaymentMethodPicker';
import { Sheet } from '@/components/ui/Sheet';
import { useMethodSelection } from '@/hooks/shop/useMethodSelection';
import { formatMethodLabel } from '@/hooks/shop/usePaymentTexts';
import { useToast } from '@/hooks/useToast';
import {
  useRemovePaymentMethodMutation,
  type PaymentMethodResponse,
} from '@/services/api/generated';
import { MethodActions } from './MethodActions';

type Props = { method: PaymentMethodResponse; isOpen: boolean; onClose: () => void };

/** The actions on one method. Removing one that pays a subscription asks for its replacement. */
export function MethodSheet({ method, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [removeMethod] = useRemovePaymentMethodMutation();
  const [isReplacing, setIsReplacing] = useState(false);
  const selection = useMethodSelection({ excludedId: method.id });
  // The sheet gives way to the form for a new method, and returns with the focus.
  const isFocused = useIsFocused();
  const name = formatMethodLabel(method);
  const subscriptions = method.subscriptionNames.join(', ');

  function closeSheet() {
    setIsReplacing(false);
    onClose();
  }

  async function replaceMethod() {
    await removeMethod({ methodId: method.id, replacementId: selection.method?.id }).unwrap();
    showToast(t('shop.methods.removed'));
    closeSheet();
  }

  return (
    <Sheet
      title={isReplacing ? t('shop.methods.replaceTitle') : name}
      subtitle={isReplacing ? t('shop.methods.replaceMessage', { name, subscriptions }) : undefined}
      isOpen={isOpen && isFocused}
      onClose={closeSheet}
    >
      {isReplacing ? (
        <>
          <PaymentMethodPicker selection={selection} />
          <WriteButton
            label={t('shop.methods.replaceAndRemove')}
            hint={selection.method ? undefined : t('shop.errors.payment_method_required')}
            isDisabled={!selection.method}
            onPress={replaceMethod}
          />
        </>
      ) : (
        <MethodActions
          method={method}
          onClose={closeSheet}
          onReplace={() => setIsReplacing(true)}
        />
      )}
    </Sheet>
  );
}
