import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useProductTexts, type ProductOffer } from '@/hooks/shop/useProductTexts';

export function ProductHeadline({ product }: { product: ProductOffer }) {
  const { t } = useTranslation();
  const { price, priceUnit } = useProductTexts(product);
  return (
    <Card
      className="gap-1"
      footer={
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="title">{price}</AppText>
          <AppText color="textMuted">{priceUnit}</AppText>
        </View>
      }
    >
      <AppText variant="caption" weight="semibold" color="brandText">
        {t(`shop.types.${product.type}.name`)}
      </AppText>
      <AppText role="heading" variant="heading">
        {product.name}
      </AppText>
      {product.description ? <AppText color="textMuted">{product.description}</AppText> : null}
    </Card>
  );
}
