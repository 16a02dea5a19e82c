import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import type { PausePreview, SubscriptionResponse } from '@/services/api/generated';
import { ReleasedBookingsNotice } from './ReleasedBookingsNotice';

function MovedDate(props: { label: string; day: string; previousDay: string | null }) {
  const { t } = useTranslation();
  const { formatDay } = useBillingFormatters();
  return (
    <View>
      <DetailRow label={props.label} value={formatDay(props.day)} />
      {props.previousDay && props.previousDay !== props.day ? (
        <AppText variant="caption" color="textMuted" className="text-right">
          {t('billing.pause.previousDate', { date: formatDay(props.previousDay) })}
        </AppText>
      ) : null}
    </View>
  );
}

type Props = { subscription: SubscriptionResponse; preview: PausePreview };

export function PauseChanges({ subscription, preview }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useBillingFormatters();
  return (
    <>
      <Card
        className="gap-2.5"
        footer={
          <>
            <AppText variant="label" className="shrink">
              {t('billing.pause.length')}
            </AppText>
            <AppText variant="subheading" weight="bold">
              {t('billing.days', { count: preview.dayCount })}
            </AppText>
          </>
        }
      >
        <DetailRow label={t('billing.pause.resumesOn')} value={formatDay(preview.resumesOn)} />
        {subscription.hasNextPayment && (
          <MovedDate
            label={t('billing.timeline.next')}
            day={preview.nextBillingDate}
            previousDay={subscription.nextBillingDate}
          />
        )}
        {subscription.isInCommitment && (
          <MovedDate
            label={t('billing.terms.commitment')}
            day={preview.commitmentEndsAt}
            previousDay={subscription.commitmentEndsAt}
          />
        )}
        {preview.endsOn ? (
          <MovedDate
            label={t('billing.timeline.ends')}
            day={preview.endsOn}
            previousDay={subscription.endsOn}
          />
        ) : null}
      </Card>
      <ReleasedBookingsNotice count={preview.releasedBookingCount} />
    </>
  );
}
