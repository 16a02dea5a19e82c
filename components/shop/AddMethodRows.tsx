import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useStudio } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import type { PaymentMethodKind } from '@/services/api/generated';

export const ADD_METHOD_ROUTES = { card: '/add-card', sepa: '/add-bank-account' } as const;

type Props = { offeredKinds: PaymentMethodKind[]; onOpenForm?: () => void };

/** One row per kind that the studio offers, or else how to pay without the app. */
export function AddMethodRows({ offeredKinds, onOpenForm }: Props) {
  const { t } = useTranslation();
  const { coachName } = useStudio();
  const isOffline = useIsOffline();

  if (offeredKinds.length === 0) {
    return (
      <Notice
        title={t('shop.methods.noneOffered.title')}
        message={t('shop.methods.noneOffered.message', { coachName })}
      />
    );
  }
  return (
    <RowGroup>
      {offeredKinds.map((kind) => (
        <ListRow
          key={kind}
          icon="plus"
          title={t(`shop.methods.add.${kind}`)}
          isDisabled={isOffline}
          onPress={() => {
            onOpenForm?.();
            router.push(ADD_METHOD_ROUTES[kind]);
          }}
        />
      ))}
    </RowGroup>
  );
}
