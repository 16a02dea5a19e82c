import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { QueryState } from '@/components/ui/QueryState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import type { MethodSelection } from '@/hooks/shop/useMethodSelection';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { AddMethodRows } from './AddMethodRows';
import { MethodTile } from './MethodTile';

/** The saved methods as a radio group. A method that is added from here becomes the selection. */
export function PaymentMethodPicker({ selection }: { selection: MethodSelection }) {
  const { t } = useTranslation();
  const { getMethodTitle, getMethodSubtitle } = usePaymentTexts();
  return (
    <QueryState query={selection.query} skeleton={<CardsSkeleton count={2} />} isInline>
      {({ offeredKinds }) => (
        <View role="radiogroup" aria-label={t('shop.checkout.payWith')} className="gap-3">
          {selection.methods.map((method) => (
            <ChoiceCard
              key={method.id}
              title={getMethodTitle(method)}
              subtitle={getMethodSubtitle(method)}
              leading={<MethodTile method={method} />}
              isSelected={method.id === selection.method?.id}
              isDisabled={!method.isChargeable}
              onPress={() => selection.selectMethod(method.id)}
            />
          ))}
          <AddMethodRows offeredKinds={offeredKinds} onOpenForm={selection.selectNextAddedMethod} />
        </View>
      )}
    </QueryState>
  );
}
