import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TotalLine } from '@/components/shop/TotalLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReceiptResponse } from '@/services/api/generated';
import { getNumberFormat } from '@/utils/intlFormats';

const VAT_RATE_FORMAT = { style: 'percent', maximumFractionDigits: 2 } as const;

export function ReceiptCard({ receipt }: { receipt: ReceiptResponse }) {
  const { t, i18n } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { describePayment } = usePaymentTexts();
  const { sellerAddress, sellerTaxNumber, creditedNumber, vatExemptionText } = receipt;
  const rate = getNumberFormat(i18n.language, VAT_RATE_FORMAT).format(
    receipt.vatBasisPoints / 10_000,
  );
  const sellerLines = [
    sellerAddress,
    sellerTaxNumber && t('shop.receipt.taxNumber', { number: sellerTaxNumber }),
  ].filter(Boolean);

  return (
    <Card
      className="gap-1.5"
      footer={<TotalLine label={t('shop.purchase.total')} amountCents={receipt.amountCents} />}
    >
      <View>
        <AppText variant="label">{receipt.sellerName}</AppText>
        {sellerLines.map((line) => (
          <AppText key={line} selectable variant="caption" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
      <View className="my-1 h-px bg-divider" />
      {creditedNumber && <DetailRow label={t('shop.receipt.cancels')} value={creditedNumber} />}
      <DetailRow label={t('shop.purchase.date')} value={formatDate(receipt.issuedOn, 'long')} />
      <DetailRow label={t('shop.purchase.client')} value={receipt.buyerName} />
      <DetailRow label={t('shop.product.title')} value={receipt.productName} />
      <DetailRow label={t('shop.purchase.method')} value={describePayment(receipt)} />
      <View className="my-1 h-px bg-divider" />
      {vatExemptionText ? (
        <AppText variant="caption" color="textMuted">
          {vatExemptionText}
        </AppText>
      ) : (
        <>
          <DetailRow label={t('shop.receipt.net')} value={formatMoney(receipt.netCents)} />
          <DetailRow
            label={t('shop.receipt.vat', { rate })}
            value={formatMoney(receipt.vatCents)}
          />
        </>
      )}
    </Card>
  );
}
