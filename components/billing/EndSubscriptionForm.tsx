import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { QueryState } from '@/components/ui/QueryState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useBillingFormatters } from '@/hooks/billing/useBillingFormatters';
import { useToast } from '@/hooks/useToast';
import {
  useEndSubscriptionMutation,
  usePreviewEndingQuery,
  type SubscriptionResponse,
} from '@/services/api/generated';
import { ReasonField } from './ReasonField';
import { ReleasedBookingsNotice } from './ReleasedBookingsNotice';

type Props = { subscription: SubscriptionResponse; onDone: () => void };

export function EndSubscriptionForm({ subscription, onDone }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useBillingFormatters();
  const showToast = useToast();
  const subscriptionId = subscription.id;
  const previewQuery = usePreviewEndingQuery({ subscriptionId });
  const [endSubscription] = useEndSubscriptionMutation();
  const [atPeriodEnd, setAtPeriodEnd] = useState(true);
  const [reason, setReason] = useState('');

  async function submitEnding() {
    const endSubscriptionRequest = { atPeriodEnd, reason };
    await endSubscription({ subscriptionId, endSubscriptionRequest }).unwrap();
    showToast(t('billing.end.done'));
    onDone();
  }

  return (
    <QueryState isInline query={previewQuery} skeleton={<CardsSkeleton count={3} />}>
      {(preview) => (
        <>
          <View role="radiogroup" className="gap-3">
            <ChoiceCard
              title={t('billing.end.atPeriodEnd')}
              subtitle={formatDay(preview.periodEndsOn)}
              isSelected={atPeriodEnd}
              onPress={() => setAtPeriodEnd(true)}
            />
            <ChoiceCard
              title={t('common.today')}
              subtitle={t('billing.end.todayDetail')}
              isSelected={!atPeriodEnd}
              onPress={() => setAtPeriodEnd(false)}
            />
          </View>
          <ReleasedBookingsNotice
            count={
              atPeriodEnd
                ? preview.releasedBookingCountAtPeriodEnd
                : preview.releasedBookingCountNow
            }
          />
          <ReasonField value={reason} onChange={setReason} />
          <AppText color="textMuted">
            {t('billing.end.consequence', { name: subscription.clientName })}
          </AppText>
          <WriteButton variant="danger" label={t('billing.end.action')} onPress={submitEnding} />
        </>
      )}
    </QueryState>
  );
}
