import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useClassTimes } from '@/hooks/booking/useClassTimes';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import {
  useCreateBookingMutation,
  type BookingOptionsResponse,
  type EventResponse,
} from '@/services/api/generated';
import { hasPassed } from '@/utils/instants';
import { goToTab } from '@/utils/tabNavigation';
import { EntitlementChoices } from './EntitlementChoices';
import { UnusableNotice } from './UnusableNotice';

type Props = { event: EventResponse; options: BookingOptionsResponse; onClose: () => void };

export function ProductPicker({ event, options, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [createBooking] = useCreateBookingMutation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const isChoiceUsable = options.entitlements.some(({ id }) => id === chosenId);
  const entitlementId = isChoiceUsable ? chosenId : options.defaultEntitlementId;

  async function bookClass() {
    const bookingRequest = { eventId: event.id, entitlementId };
    await sendWithKey(event.id, (key) =>
      createBooking({ 'Idempotency-Key': key, bookingRequest }).unwrap(),
    );
    showToast(t('booking.picker.booked', { title: event.title }));
    onClose();
  }

  if (!entitlementId) return <ProductOffer event={event} options={options} onClose={onClose} />;
  return (
    <>
      <EntitlementChoices
        entitlements={options.entitlements}
        selectedId={entitlementId}
        onSelect={setChosenId}
      />
      <CancellationTerms event={event} />
      <WriteButton label={t('booking.picker.confirm')} onPress={bookClass} />
    </>
  );
}

function CancellationTerms({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const { formatDeadline } = useClassTimes();
  if (hasPassed(event.cancelDeadline, useNow())) {
    return <Notice tone="warning" message={t('booking.picker.noCancellation')} />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="rotate-ccw" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" className="flex-1">
        {t('booking.picker.cancelBy', { deadline: formatDeadline(event) })}
      </AppText>
    </View>
  );
}

/** The reason why nothing is usable, and the ways out. The Shop leads back to this class. */
function ProductOffer({ event, options, onClose }: Props) {
  const { t } = useTranslation();
  const overdue = options.unusableReason === 'payment_overdue' ? options.unusableEntitlement : null;

  function openOverduePayment() {
    onClose();
    if (overdue?.subscriptionId)
      router.push(`/pay-subscription?subscriptionId=${overdue.subscriptionId}`);
    else router.push(`/purchases/${overdue?.purchaseId}`);
  }

  function openShop() {
    onClose();
    goToTab({ pathname: '/shop', params: { eventId: event.id } });
  }

  return (
    <>
      <UnusableNotice options={options} categoryName={event.categoryName} />
      {overdue && <Button label={t('booking.actions.settle')} onPress={openOverduePayment} />}
      <Button
        variant={overdue ? 'secondary' : 'primary'}
        icon="shopping-bag"
        label={t('booking.actions.buyProduct')}
        onPress={openShop}
      />
    </>
  );
}
