import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSaleSheet } from '@/components/backOffice/RecordSaleSheet';
import { EntitlementChoices } from '@/components/booking/EntitlementChoices';
import { WriteButton } from '@/components/form/WriteButton';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import {
  useCreateBookingMutation,
  useCreateWalkInMutation,
  useGetBookingOptionsQuery,
  type ClientSummaryResponse,
  type EventResponse,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

const COMPLIMENTARY = 'complimentary';

type Props = {
  client: ClientSummaryResponse;
  event: EventResponse;
  isWalkIn: boolean;
  isOpen: boolean;
  onClose: () => void;
};

export function BookClientSheet(props: Props) {
  const { client, event, isOpen, onClose } = props;
  return (
    <Sheet title={client.name} subtitle={event.title} isOpen={isOpen} onClose={onClose}>
      <PaymentChoice key={client.id} {...props} />
    </Sheet>
  );
}

function PaymentChoice({ client, event, isWalkIn, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const eventId = event.id;
  const query = useGetBookingOptionsQuery({ eventId, clientId: client.id });
  const [createBooking] = useCreateBookingMutation();
  const [createWalkIn] = useCreateWalkInMutation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isSaleOpen, setIsSaleOpen] = useState(false);
  const selectedId = chosenId ?? query.currentData?.defaultEntitlementId ?? null;

  async function bookClient() {
    const payment =
      selectedId === COMPLIMENTARY ? { complimentary: true } : { entitlementId: selectedId };
    const request = { clientId: client.id, ...payment };
    await sendWithKey(JSON.stringify(request), (key) =>
      isWalkIn
        ? createWalkIn({ 'Idempotency-Key': key, eventId, walkInRequest: request }).unwrap()
        : createBooking({
            'Idempotency-Key': key,
            bookingRequest: { eventId, ...request },
          }).unwrap(),
    );
    showToast(t('planning.book.done', { name: client.name }));
    onClose();
    goBack();
  }

  return (
    <QueryState isInline query={query} skeleton={<CardsSkeleton count={2} />}>
      {({ entitlements, unusableReason }) => (
        <>
          {unusableReason ? (
            <Notice tone="warning" message={t(`planning.book.reasons.${unusableReason}`)}>
              <WriteButton
                variant="secondary"
                size="small"
                label={t('backOffice.sale.title')}
                onPress={() => setIsSaleOpen(true)}
                className="mt-1 self-start"
              />
            </Notice>
          ) : (
            <EntitlementChoices
              entitlements={entitlements}
              selectedId={selectedId}
              onSelect={setChosenId}
            />
          )}
          <ChoiceCard
            title={t('planning.roster.complimentary')}
            subtitle={t('planning.book.complimentaryHint')}
            isSelected={selectedId === COMPLIMENTARY}
            onPress={() => setChosenId(COMPLIMENTARY)}
          />
          <WriteButton
            label={t(isWalkIn ? 'planning.book.confirmWalkIn' : 'planning.book.confirm')}
            isDisabled={selectedId === null}
            hint={selectedId === null ? t('planning.book.choosePayment') : undefined}
            onPress={bookClient}
            className="mt-2"
          />
          <RecordSaleSheet
            clientId={client.id}
            isOpen={isSaleOpen}
            onClose={() => setIsSaleOpen(false)}
          />
        </>
      )}
    </QueryState>
  );
}
