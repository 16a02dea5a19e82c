import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { CreditMeter } from '@/components/ui/CreditMeter';
import { useEntitlementTexts } from '@/hooks/booking/useEntitlementTexts';
import type { EntitlementResponse } from '@/services/api/generated';

type Props = {
  entitlements: EntitlementResponse[];
  selectedId: string | null;
  onSelect: (entitlementId: string) => void;
};

export function EntitlementChoices({ entitlements, selectedId, onSelect }: Props) {
  const { formatBalance, formatValidity } = useEntitlementTexts();
  return (
    <View role="radiogroup" className="gap-3">
      {entitlements.map((entitlement) => {
        const { id, name, creditsLeft, creditsTotal } = entitlement;
        return (
          <ChoiceCard
            key={id}
            title={name}
            subtitle={`${formatBalance(entitlement)} · ${formatValidity(entitlement, 'short')}`}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          >
            {creditsTotal !== null && creditsTotal > 1 && (
              <CreditMeter left={creditsLeft ?? 0} total={creditsTotal} />
            )}
          </ChoiceCard>
        );
      })}
    </View>
  );
}
