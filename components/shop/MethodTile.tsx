import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import type { PaymentMethodResponse } from '@/services/api/generated';
import { CardBrandIcon } from './CardBrandIcon';

type Props = { method: Pick<PaymentMethodResponse, 'kind' | 'label' | 'isChargeable'> };

export function MethodTile({ method }: Props) {
  if (!method.isChargeable) return <IconTile icon="alert-circle" tone="danger" />;
  if (method.kind === 'sepa') return <IconTile icon="repeat" />;
  return (
    <View className="h-11 w-11 items-center justify-center rounded-field bg-brandTint">
      <CardBrandIcon brand={method.label} />
    </View>
  );
}
