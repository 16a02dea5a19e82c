import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useProductTexts, type ProductOffer } from '@/hooks/shop/useProductTexts';

/** What a product includes, and every rule that applies to it. */
export function ProductTerms({ product }: { product: ProductOffer }) {
  const { t } = useTranslation();
  const texts = useProductTexts(product);
  const { billingPeriod, credits, validityDays, weeklyBookingLimit, cancelNoticeDays } = product;
  const count = product.minCommitmentPeriods;
  const creditRule = t(billingPeriod ? 'shop.terms.noRollover' : 'shop.terms.oneCreditPerClass');

  return (
    <RowGroup>
      <ListRow icon="layers" title={texts.credits} subtitle={credits !== null && creditRule} />
      <ListRow icon="tag" title={texts.categories} subtitle={t('shop.terms.categories')} />
      {validityDays !== null && (
        <ListRow
          icon="calendar"
          title={t('shop.terms.validity', { count: validityDays })}
          subtitle={t('shop.terms.validityStart')}
        />
      )}
      {weeklyBookingLimit !== null && (
        <ListRow
          icon="bar-chart-2"
          title={t('shop.terms.weeklyLimit', { count: weeklyBookingLimit })}
          subtitle={t('shop.terms.week')}
        />
      )}
      {billingPeriod && (
        <ListRow
          icon="refresh-cw"
          title={t(`shop.terms.renews.${billingPeriod}`)}
          subtitle={
            count > 0
              ? t(`shop.product.commitment.${billingPeriod}`, { count })
              : t('shop.terms.noCommitment')
          }
        />
      )}
      {billingPeriod && (
        <ListRow
          icon="x-circle"
          title={t('shop.terms.cancelInApp')}
          subtitle={
            cancelNoticeDays > 0
              ? t('shop.terms.notice', { count: cancelNoticeDays })
              : t('shop.terms.noNotice')
          }
        />
      )}
      {product.allowsClientPause && <ListRow icon="pause-circle" title={t('shop.terms.pause')} />}
      {product.oncePerClient && <ListRow icon="gift" title={t('shop.terms.oncePerClient')} />}
    </RowGroup>
  );
}
