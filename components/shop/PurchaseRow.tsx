import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/components/ui/tones';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseResponse } from '@/services/api/generated';
import { getPurchaseState, PURCHASE_STATE_TONES } from './purchaseState';

/** Opens a client's credits, or the payment when it needs attention or the coach is looking. */
export function PurchaseRow({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isClient = useAccount().user.role === 'client';
  const state = getPurchaseState(purchase);
  const opensCredits = isClient && purchase.entitlementId && ['paid', 'pending'].includes(state);
  const openPayment = () => router.push(`/purchases/${purchase.id}`);
  const openCredits = () => router.push(`/credits/${purchase.entitlementId}`);

  return (
    <ListRow
      title={purchase.productName}
      subtitle={
        <>
          {formatDate(purchase.createdAt, 'long')}
          {' · '}
          <AppText
            variant="caption"
            weight="semibold"
            color={tones[PURCHASE_STATE_TONES[state]].foreground}
          >
            {t(`shop.purchaseStates.${state}`)}
          </AppText>
        </>
      }
      trailing={<AppText variant="label">{formatMoney(purchase.amountCents)}</AppText>}
      control={
        isClient && (
          <IconButton
            variant="tinted"
            icon="file-text"
            label={t('shop.history.openPayment', { name: purchase.productName })}
            onPress={openPayment}
          />
        )
      }
      onPress={opensCredits ? openCredits : openPayment}
    />
  );
}
