import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardBrandIcon } from '@/components/shop/CardBrandIcon';
import { AppText } from '@/components/ui/AppText';
import { RingLogo } from '@/components/ui/RingLogo';
import { detectCardBrand } from '@/utils/cards';

const NUMBER_MASK = '•••• •••• •••• ••••';

/** Mirrors the form, so screen readers skip it. */
export function CardPreview({ number, expiry }: { number: string; expiry: string }) {
  const { t } = useTranslation();
  const brand = detectCardBrand(number);
  return (
    <View aria-hidden className="gap-5 rounded-card bg-inverse p-5">
      <View className="flex-row items-center justify-between">
        <RingLogo size={32} dotColor="onInverseMuted" highlightColor="onInverseAccent" />
        {brand && <CardBrandIcon brand={brand.type} />}
      </View>
      <View className="gap-1">
        <AppText
          variant="heading"
          weight="medium"
          color="onInverse"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {number || NUMBER_MASK}
        </AppText>
        <AppText weight="medium" color="onInverseMuted">
          {expiry || t('shop.card.expiryPlaceholder')}
        </AppText>
      </View>
    </View>
  );
}
