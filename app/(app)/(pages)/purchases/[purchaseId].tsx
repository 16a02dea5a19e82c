import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PurchaseActions } from '@/components/backOffice/PurchaseActions';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PayOwedButton } from '@/components/purchases/PayOwedButton';
import {
  PurchaseLinks,
  PurchaseNotice,
  PurchaseSummary,
} from '@/components/purchases/PurchaseOverview';
import { ReceiptList } from '@/components/purchases/ReceiptList';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePurchase } from '@/hooks/shop/usePurchase';
import { useAccount } from '@/hooks/useAccount';

export default function PurchaseDetailScreen() {
  const { t } = useTranslation();
  const { purchaseId } = useLocalSearchParams<{ purchaseId: string }>();
  const isClient = useAccount().user.role === 'client';
  const query = usePurchase(purchaseId);
  const owedPurchase = query.currentData?.amountOwedCents ? query.currentData : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('shop.purchase.title')} />}
      footer={isClient && owedPurchase && <PayOwedButton purchase={owedPurchase} />}
    >
      <QueryState query={query}>
        {(purchase) => (
          <ScrollBody>
            <PurchaseNotice purchase={purchase} />
            <PurchaseSummary purchase={purchase} />
            {/* A coach opens a purchase to act on it, a client to look something up. */}
            {!isClient && <PurchaseActions purchase={purchase} />}
            <PurchaseLinks purchase={purchase} />
            {isClient && <PurchaseActions purchase={purchase} />}
            {purchase.receiptId && <ReceiptList purchaseId={purchase.id} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
