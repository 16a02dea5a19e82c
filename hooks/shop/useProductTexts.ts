import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { ProductResponse } from '@/services/api/generated';
import { getPricePerClass } from '@/utils/products';

/** What a client sees of a product. The editor's preview has no saved row yet. */
export type ProductOffer = Omit<
  ProductResponse,
  'id' | 'studioId' | 'categoryIds' | 'status' | 'createdAt' | 'hasPurchases' | 'purchaseBlock'
>;

export function useProductTexts(product: ProductOffer) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { billingPeriod, credits, validityDays, minCommitmentPeriods, priceCents } = product;

  function describeCredits() {
    if (credits === null) return t('shop.product.unlimited');
    return t(`shop.product.credits.${billingPeriod ?? 'total'}`, { count: credits });
  }

  function describePriceUnit() {
    if (billingPeriod) return t(`shop.product.per.${billingPeriod}`);
    if (product.type === 'single' || priceCents === 0) return '';
    return t('shop.product.perClass', { price: formatPrice(getPricePerClass(product)) });
  }

  const categories =
    product.categories.map(({ name }) => name).join(', ') || t('shop.product.allClasses');
  const commitmentPeriod = minCommitmentPeriods > 0 ? billingPeriod : null;
  const summaryParts = [
    credits !== null && describeCredits(),
    categories,
    validityDays && t('shop.product.validDays', { count: validityDays }),
    commitmentPeriod &&
      t(`shop.product.commitment.${commitmentPeriod}`, { count: minCommitmentPeriods }),
  ];

  return {
    price: priceCents === 0 ? t('shop.paymentKinds.free') : formatPrice(priceCents),
    priceUnit: describePriceUnit(),
    credits: describeCredits(),
    categories,
    summary: summaryParts.filter(Boolean).join(' · '),
    commitmentLength: commitmentPeriod
      ? t(`shop.product.duration.${commitmentPeriod}`, { count: minCommitmentPeriods })
      : t('shop.product.none'),
    notice:
      product.cancelNoticeDays > 0
        ? t('shop.product.duration.day', { count: product.cancelNoticeDays })
        : t('shop.product.none'),
  };
}
