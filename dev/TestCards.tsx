import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { CardFormExtrasProps } from '@/services/adapters/types';
import { TEST_CARDS } from './fakeBilling';

export function TestCards({ onFill }: CardFormExtrasProps) {
  return (
    <View className="gap-2">
      <SectionTitle title="Test cards" />
      <View className="flex-row flex-wrap gap-2">
        {TEST_CARDS.map(({ number, label }) => (
          <Button
            key={number}
            variant="secondary"
            size="small"
            label={label}
            onPress={() => onFill({ number, expiry: '12/35', cvc: '123' })}
          />
        ))}
      </View>
    </View>
  );
}
