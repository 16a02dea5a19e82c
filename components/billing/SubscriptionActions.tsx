import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOffline } from '@/hooks/useAppStore';
import type { SubscriptionDetailResponse } from '@/services/api/generated';
import { CancellationForm } from './CancellationForm';
import { EndSubscriptionForm } from './EndSubscriptionForm';
import { ResumeRow } from './ResumeRow';

type Props = { subscription: SubscriptionDetailResponse };

/** Pausing, resuming and ending, as far as the server allows them for this user. */
export function SubscriptionActions({ subscription }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'end' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, canPause, canCancel, canEnd } = subscription;
  const removablePauses = subscription.canResume ? subscription.pauses : [];

  return (
    <>
      {(canPause || canCancel || canEnd || removablePauses.length > 0) && (
        <RowGroup>
          {removablePauses.map((pause) => (
            <ResumeRow key={pause.id} subscription={subscription} pause={pause} />
          ))}
          {canPause && (
            <ListRow
              icon="pause"
              title={t('billing.pause.action')}
              subtitle={t('billing.pause.subtitle')}
              isDisabled={isOffline}
              onPress={() => router.push(`/pause-subscription?subscriptionId=${id}`)}
            />
          )}
          {(canCancel || canEnd) && (
            <ListRow
              icon="x-circle"
              tone="danger"
              title={t(canEnd ? 'billing.end.action' : 'billing.cancel.action')}
              isDisabled={isOffline}
              onPress={() => setOpenSheet(canEnd ? 'end' : 'cancel')}
            />
          )}
        </RowGroup>
      )}
      <Sheet
        title={t('billing.cancel.title')}
        subtitle={subscription.name}
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
      >
        <CancellationForm subscription={subscription} onDone={closeSheet} />
      </Sheet>
      <Sheet
        title={t('billing.end.title')}
        subtitle={subscription.name}
        isOpen={openSheet === 'end'}
        onClose={closeSheet}
      >
        <EndSubscriptionForm subscription={subscription} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
