import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useResumeSubscriptionMutation,
  type PauseResponse,
  type SubscriptionDetailResponse,
} from '@/services/api/generated';
import { countDaysBetween } from '@/utils/days';

type Props = { subscription: SubscriptionDetailResponse; pause: PauseResponse };

export function ResumeRow({ subscription, pause }: Props) {
  const { t } = useTranslation();
  const { formatDayRange } = useBillingFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [resumeSubscription] = useResumeSubscriptionMutation();
  const title = t(pause.hasStarted ? 'billing.resume.now' : 'billing.resume.remove');

  const [removePause, isBusy] = useWriteAction(async () => {
    const firstRemovedDay = pause.hasStarted ? subscription.today : pause.firstDay;
    const count = countDaysBetween(firstRemovedDay, pause.lastDay) + 1;
    const isConfirmed = await confirm({
      title: t('billing.resume.title'),
      message: t('billing.resume.message', { count }),
      confirmLabel: title,
    });
    if (!isConfirmed) return;
    await resumeSubscription({ subscriptionId: subscription.id, pauseId: pause.id }).unwrap();
    showToast(t('billing.resume.done'));
  });

  return (
    <ListRow
      icon="play"
      title={title}
      subtitle={formatDayRange(pause)}
      isDisabled={isOffline || isBusy}
      onPress={removePause}
    />
  );
}
