import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MethodSheet } from '@/components/paymentMethods/MethodSheet';
import { ADD_METHOD_ROUTES, AddMethodRows } from '@/components/shop/AddMethodRows';
import { MethodTile } from '@/components/shop/MethodTile';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useStudio } from '@/hooks/useAccount';
import {
  useListPaymentMethodsQuery,
  type PaymentMethodKind,
  type PaymentMethodResponse,
} from '@/services/api/generated';

export default function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const { getMethodTitle, getMethodSubtitle } = usePaymentTexts();
  const query = useListPaymentMethodsQuery({ studioId: useStudio().id });
  // The method outlives `isOpen`, so the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{ method: PaymentMethodResponse; isOpen: boolean }>();

  function describeMethod(method: PaymentMethodResponse) {
    const subscriptions = method.subscriptionNames.join(', ');
    const usage = subscriptions && t('shop.methods.pays', { subscriptions });
    return [getMethodSubtitle(method), usage].filter(Boolean).join('\n');
  }

  return (
    <Screen header={<ScreenHeader title={t('shop.methods.title')} />}>
      <QueryState query={query} skeleton={<RowsSkeleton count={3} />}>
        {({ items, offeredKinds }) => (
          <ScrollBody>
            {items.length === 0 ? (
              <NoMethods offeredKinds={offeredKinds} />
            ) : (
              <>
                <RowGroup>
                  {items.map((method) => (
                    <ListRow
                      key={method.id}
                      leading={<MethodTile method={method} />}
                      title={getMethodTitle(method)}
                      subtitle={describeMethod(method)}
                      trailing={<Icon name="more-horizontal" color="textMuted" />}
                      onPress={() => setSheet({ method, isOpen: true })}
                    />
                  ))}
                </RowGroup>
                <AddMethodRows offeredKinds={offeredKinds} />
              </>
            )}
          </ScrollBody>
        )}
      </QueryState>
      {sheet && <MethodSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}

function NoMethods({ offeredKinds }: { offeredKinds: PaymentMethodKind[] }) {
  const { t } = useTranslation();
  const { coachName } = useStudio();
  const textKey = offeredKinds.length > 0 ? 'empty' : 'noneOffered';
  return (
    <EmptyState
      icon="credit-card"
      title={t(`shop.methods.${textKey}.title`)}
      message={t(`shop.methods.${textKey}.message`, { coachName })}
      action={offeredKinds.map((kind, index) => (
        <WriteButton
          key={kind}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={t(`shop.methods.add.${kind}`)}
          onPress={() => router.push(ADD_METHOD_ROUTES[kind])}
        />
      ))}
    />
  );
}
