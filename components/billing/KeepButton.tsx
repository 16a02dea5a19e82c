import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { useToast } from '@/hooks/useToast';
import { useKeepSubscriptionMutation } from '@/services/api/generated';

export function KeepButton(props: { subscriptionId: string; isSecondary: boolean }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [keepSubscription] = useKeepSubscriptionMutation();

  async function undoCancellation() {
    await keepSubscription({ subscriptionId: props.subscriptionId }).unwrap();
    showToast(t('billing.keep.done'));
  }

  return (
    <WriteButton
      variant={props.isSecondary ? 'secondary' : undefined}
      label={t('billing.keep.action')}
      onPress={undoCancellation}
    />
  );
}
