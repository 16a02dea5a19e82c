import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaymentOutcome, PaymentOutcomeSkeleton } from '@/components/checkout/PaymentOutcome';
import { ResultActions } from '@/components/checkout/ResultActions';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PaymentDetailRows } from '@/components/purchases/PaymentDetailRows';
import { TotalLine } from '@/components/shop/TotalLine';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryState } from '@/components/ui/QueryState';
import { usePurchase } from '@/hooks/shop/usePurchase';

export default function PaymentResultScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { purchaseId, eventId } = useLocalSearchParams<{ purchaseId: string; eventId?: string }>();
  const query = usePurchase(purchaseId);

  return (
    <Screen
      header={<View style={{ height: top }} />}
      footer={<ResultActions purchase={query.currentData} eventId={eventId} />}
    >
      <QueryState query={query} skeleton={<PaymentOutcomeSkeleton />}>
        {(purchase) => (
          <ScrollBody>
            <View className="grow justify-center gap-3">
              <PaymentOutcome purchase={purchase} />
              <Card
                className="gap-1.5"
                footer={
                  <TotalLine label={t('shop.purchase.total')} amountCents={purchase.amountCents} />
                }
              >
                <DetailRow label={t('shop.product.title')} value={purchase.productName} />
                <PaymentDetailRows purchase={purchase} />
                {purchase.receiptNumber && (
                  <DetailRow
                    label={t('shop.receipt.kinds.receipt')}
                    value={purchase.receiptNumber}
                  />
                )}
              </Card>
            </View>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
