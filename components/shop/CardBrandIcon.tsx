import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { PaymentIcon } from 'react-native-payment-icons';

type BrandType = ComponentProps<typeof PaymentIcon>['type'];

const WIDTH = 34;
const HEIGHT = 22;

/** `brand` is a name such as "American Express". An unknown one gets the generic icon. */
export function CardBrandIcon({ brand }: { brand: string }) {
  const type = brand.toLowerCase().replace(' ', '-') as BrandType;
  return (
    <View aria-hidden className="overflow-hidden rounded">
      <PaymentIcon type={type} width={WIDTH} height={HEIGHT} />
    </View>
  );
}
