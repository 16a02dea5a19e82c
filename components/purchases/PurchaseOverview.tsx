import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPurchaseState, PURCHASE_STATE_TONES } from '@/components/shop/purchaseState';
import { TotalLine } from '@/components/shop/TotalLine';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseResponse } from '@/services/api/generated';
import { PaymentDetailRows } from './PaymentDetailRows';

type Props = { purchase: PurchaseResponse };

export function PurchaseSummary({ purchase }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { role } = useAccount().user;
  const state = getPurchaseState(purchase);
  const totalLabel = t(state === 'owed' ? 'shop.purchase.amountOwed' : 'shop.purchase.total');
  return (
    <Card
      className="gap-1.5"
      footer={<TotalLine label={totalLabel} amountCents={purchase.amountCents} />}
    >
      <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText role="heading" variant="heading" className="max-w-full">
          {purchase.productName}
        </AppText>
        <StatusBadge label={t(`shop.purchaseStates.${state}`)} tone={PURCHASE_STATE_TONES[state]} />
      </View>
      {role === 'coach' && (
        <DetailRow label={t('shop.purchase.client')} value={purchase.clientName} />
      )}
      <DetailRow label={t('shop.purchase.date')} value={formatDate(purchase.createdAt, 'long')} />
      <PaymentDetailRows purchase={purchase} />
      {purchase.refundedAt && (
        <DetailRow
          label={t('shop.purchaseStates.refunded')}
          value={formatDate(purchase.refundedAt, 'long')}
        />
      )}
    </Card>
  );
}

/** Explains every state that is not settled. */
export function PurchaseNotice({ purchase }: Props) {
  const { t } = useTranslation();
  const { describeFailure } = usePaymentTexts();
  switch (getPurchaseState(purchase)) {
    case 'unknown':
      return (
        <Notice
          tone="warning"
          icon="clock"
          title={t('shop.result.unknown.title')}
          message={t('shop.result.unknown.message')}
        />
      );
    case 'pending':
      return <Notice icon="clock" message={t('shop.purchase.debitPending')} />;
    case 'failed':
    case 'owed':
      return (
        <Notice
          tone="danger"
          title={t('shop.result.failure')}
          message={describeFailure(purchase.failureReason)}
        />
      );
    default:
      return null;
  }
}

export function PurchaseLinks({ purchase }: Props) {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const { entitlementId, subscriptionId, clientId } = purchase;
  if (!entitlementId && !subscriptionId && role === 'client') return null;
  return (
    <RowGroup>
      {entitlementId && (
        <ListRow
          icon="layers"
          title={t('shop.purchase.openCredits')}
          onPress={() => router.push(`/credits/${entitlementId}`)}
        />
      )}
      {subscriptionId && (
        <ListRow
          icon="refresh-cw"
          title={t('shop.types.subscription.name')}
          onPress={() => router.push(`/subscriptions/${subscriptionId}`)}
        />
      )}
      {role === 'coach' && (
        <ListRow
          icon="user"
          title={purchase.clientName}
          onPress={() => router.dismissTo(`/client/${clientId}`)}
        />
      )}
    </RowGroup>
  );
}
