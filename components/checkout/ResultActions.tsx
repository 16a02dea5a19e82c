import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getPurchaseState } from '@/components/shop/purchaseState';
import { Button } from '@/components/ui/Button';
import { useIntendedClass } from '@/hooks/shop/useIntendedClass';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseResponse } from '@/services/api/generated';

type Props = { purchase: PurchaseResponse | undefined; eventId?: string };

export function ResultActions({ purchase, eventId }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const intendedClass = useIntendedClass(eventId);
  const state = purchase && getPurchaseState(purchase);
  const bookingLabel = intendedClass
    ? t('shop.result.bookClass', {
        title: intendedClass.title,
        time: formatTime(intendedClass.startAt),
      })
    : t('shop.result.bookAnyClass');

  function continueToBooking() {
    router.dismissTo('/schedule');
    if (eventId) router.push(`/classes/${eventId}?book=1`);
  }

  function retryPayment({ id, productId }: PurchaseResponse) {
    if (state === 'owed') router.replace(`/purchases/${id}`);
    else router.dismissTo({ pathname: `/checkout/${productId}`, params: { eventId } });
  }

  return (
    <>
      {(state === 'paid' || state === 'pending') && (
        <Button label={bookingLabel} onPress={continueToBooking} />
      )}
      {purchase && (state === 'failed' || state === 'owed') && (
        <Button label={t('common.actions.retry')} onPress={() => retryPayment(purchase)} />
      )}
      <Button
        variant="secondary"
        label={t('common.actions.done')}
        onPress={() => router.dismissTo('/account')}
      />
    </>
  );
}
