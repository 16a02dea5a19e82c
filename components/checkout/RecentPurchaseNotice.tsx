import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useListMyPurchasesQuery, type ProductResponse } from '@/services/api/generated';

const RECENT_PERIOD_MS = 60 * 60 * 1000;

/** Warns a client who closed the app during a payment and never saw it succeed. */
export function RecentPurchaseNotice({ product }: { product: ProductResponse }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();
  const { currentData } = useListMyPurchasesQuery({ studioId: product.studioId, limit: 5 });
  const purchase = currentData?.items.find(
    ({ productId, entitlementId, status, createdAt }) =>
      productId === product.id &&
      entitlementId !== null &&
      ['paid', 'pending'].includes(status) &&
      now.getTime() - Date.parse(createdAt) < RECENT_PERIOD_MS,
  );
  if (!purchase) return null;
  return (
    <Notice message={t('shop.checkout.recentPurchase', { time: formatTime(purchase.createdAt) })} />
  );
}
