import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { cardShadow } from '@/constants/theme';
import { useProductTexts, type ProductOffer } from '@/hooks/shop/useProductTexts';

type Props = {
  product: ProductOffer;
  isBestValue?: boolean;
  /** Replaces the "View" pill. */
  badge?: ReactNode;
  /** Omitted in the editor's preview. */
  onPress?: () => void;
};

export function ProductCard({ product, isBestValue, badge, onPress }: Props) {
  const { t } = useTranslation();
  const { price, priceUnit, summary } = useProductTexts(product);
  const border = isBestValue ? 'border-2 border-brand' : '';
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className={`overflow-hidden rounded-card bg-surface active:opacity-80 ${border}`}
      style={cardShadow}
    >
      {isBestValue && (
        <View className="flex-row items-center gap-1.5 bg-brand px-3.5 py-1">
          <Icon name="star" size={13} color="onBrand" />
          <AppText variant="caption" weight="semibold" color="onBrand" className="shrink">
            {t('shop.store.bestValue')}
          </AppText>
        </View>
      )}
      <View className="px-4 py-3.5">
        <AppText variant="subheading">{product.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      </View>
      <View className="min-h-[60px] flex-row items-center gap-3 bg-brandTint px-4 py-2.5">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="heading">{price}</AppText>
          <AppText variant="caption" color="textMuted">
            {priceUnit}
          </AppText>
        </View>
        {badge ?? <ViewPill isHighlighted={isBestValue} />}
      </View>
    </Pressable>
  );
}

/** Only looks like a button: the whole card is the target. */
function ViewPill({ isHighlighted }: { isHighlighted?: boolean }) {
  const { t } = useTranslation();
  const color = isHighlighted ? 'onBrand' : 'text';
  const surface = isHighlighted ? 'border-brand bg-brand' : 'border-text bg-surface';
  return (
    <View
      aria-hidden
      className={`min-h-[38px] flex-row items-center gap-1.5 rounded-full border-[1.5px] pl-4 pr-3 ${surface}`}
    >
      <AppText variant="label" color={color}>
        {t('shop.store.view')}
      </AppText>
      <Icon name="chevron-right" size={16} color={color} />
    </View>
  );
}

export function ProductCardsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-2 h-4 w-1/3" />
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} className="gap-2" footer={<SkeletonBlock className="my-1.5 h-6 w-20" />}>
          <SkeletonBlock className="h-4 w-1/2" />
          <SkeletonBlock className="h-3 w-3/4" />
        </Card>
      ))}
    </Skeleton>
  );
}
