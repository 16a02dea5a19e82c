import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/useToast';
import { useStopStandingBookingMutation } from '@/services/api/generated';

export function useStopStandingBooking() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [stopStandingBooking] = useStopStandingBookingMutation();

  return async (standingBookingId: string) => {
    await stopStandingBooking({ standingBookingId }).unwrap();
    showToast(t('booking.standing.stopped'));
  };
}
