import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryState } from '@/components/ui/QueryState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import { useBillingGateway } from '@/hooks/useBillingGateway';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import {
  usePreviewCancellationQuery,
  type CancellationPreview,
  type SubscriptionResponse,
} from '@/services/api/generated';
import { ReleasedBookingsNotice } from './ReleasedBookingsNotice';

type Props = { subscription: SubscriptionResponse; onDone: () => void };

export function CancellationForm({ subscription, onDone }: Props) {
  const { t } = useTranslation();
  const gateway = useBillingGateway();
  const showToast = useToast();
  // A cached end date may predate the notice deadline, so the client confirms only a fresh one.
  const previewQuery = usePreviewCancellationQuery(
    { subscriptionId: subscription.id },
    { refetchOnMountOrArgChange: true },
  );

  async function submitCancellation() {
    await gateway.cancelSubscription(subscription.id);
    showToast(t('billing.cancel.done'));
    onDone();
  }

  return (
    <QueryState isInline query={previewQuery} skeleton={<CardsSkeleton count={2} />}>
      {(preview) => (
        <>
          <EndDateCard subscription={subscription} preview={preview} />
          <ReleasedBookingsNotice count={preview.releasedBookingCount} />
          <WriteButton
            variant="danger"
            label={t('billing.cancel.confirm')}
            hint={t('billing.cancel.undoHint')}
            isBusy={previewQuery.isFetching}
            onPress={submitCancellation}
          />
        </>
      )}
    </QueryState>
  );
}

function EndDateCard(props: { subscription: SubscriptionResponse; preview: CancellationPreview }) {
  const { subscription, preview } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDay, formatMoney } = useBillingFormatters();
  const payments = preview.remainingPayments.filter((payment) => payment.amountCents > 0);
  const noticeDays = t('billing.days', { count: subscription.cancelNoticeDays });
  const sentences = [
    preview.isExtendedByCommitment && t('billing.cancel.byCommitment'),
    preview.isExtendedByNotice && t('billing.cancel.byNotice', { days: noticeDays }),
    t('billing.cancel.lastClassDay', { date: formatDay(preview.lastBookableDay) }),
  ];

  const footer = (
    <View className="flex-1 gap-1">
      <AppText variant="label">
        {payments.length > 0
          ? t('billing.summary.paymentsRemain', { count: payments.length })
          : t('billing.summary.noPaymentRemains')}
      </AppText>
      {payments.map(({ dueOn, amountCents }) => (
        <DetailRow key={dueOn} label={formatDay(dueOn)} value={formatMoney(amountCents)} />
      ))}
    </View>
  );
  return (
    <Card footer={footer}>
      <AppText color="textMuted">{t('billing.cancel.endsOn')}</AppText>
      <AppText variant="title">{formatDate(preview.endsOn, 'long')}</AppText>
      <AppText color="textMuted" className="mt-1">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </Card>
  );
}
