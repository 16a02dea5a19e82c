import { useTranslation } from 'react-i18next';
import { TotalLine } from '@/components/shop/TotalLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useProductTexts } from '@/hooks/shop/useProductTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { CheckoutQuote, ProductResponse } from '@/services/api/generated';

type Props = { product: ProductResponse; quote: CheckoutQuote };

export function OrderSummary({ product, quote }: Props) {
  const { t } = useTranslation();
  const texts = useProductTexts(product);
  return (
    <Card
      className="gap-1.5"
      footer={<TotalLine label={t('shop.checkout.dueToday')} amountCents={quote.dueTodayCents} />}
    >
      <AppText role="heading" variant="subheading">
        {product.name}
      </AppText>
      <DetailRow label={t('shop.checkout.includes')} value={texts.credits} />
      <DetailRow label={t('shop.product.validFor')} value={texts.categories} />
      {product.validityDays !== null && (
        <DetailRow
          label={t('shop.checkout.validity')}
          value={t('shop.product.duration.day', { count: product.validityDays })}
        />
      )}
      {quote.billingPeriod && <SubscriptionRows product={product} quote={quote} />}
    </Card>
  );
}

function SubscriptionRows({ product, quote }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatPrice, getToday } = useFormatters();
  const texts = useProductTexts(product);
  const [nextPayment] = quote.laterPayments;
  const { commitmentEndsAt } = quote;
  const isSameYear = commitmentEndsAt?.slice(0, 4) === getToday().slice(0, 4);

  return (
    <>
      {nextPayment && nextPayment.amountCents > 0 && (
        <DetailRow
          label={t('shop.checkout.from', { date: formatDate(nextPayment.dueOn) })}
          value={`${formatPrice(nextPayment.amountCents)} ${texts.priceUnit}`}
        />
      )}
      <DetailRow
        label={t('shop.checkout.commitment')}
        value={
          commitmentEndsAt
            ? t('shop.checkout.commitmentEnd', {
                length: texts.commitmentLength,
                date: formatDate(commitmentEndsAt, isSameYear ? 'medium' : 'long'),
              })
            : texts.commitmentLength
        }
      />
      {quote.minimumTotalCents > quote.dueTodayCents && (
        <DetailRow
          label={t('shop.checkout.minimumTotal')}
          value={formatPrice(quote.minimumTotalCents)}
        />
      )}
      <DetailRow label={t('shop.checkout.notice')} value={texts.notice} />
    </>
  );
}
