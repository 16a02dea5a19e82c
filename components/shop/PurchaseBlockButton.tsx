import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { PurchaseBlock } from '@/services/api/generated';

const SUBJECT_ROUTES = {
  already_purchased: '/purchases',
  already_subscribed: '/subscriptions',
  payment_pending: '/payment-result',
} as const;

type Props = { block: PurchaseBlock; eventId?: string };

/** Takes the place of the buy button: it says why, and opens the cause. */
export function PurchaseBlockButton({ block: { reason, subjectId }, eventId }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t(`shop.blocks.${reason}.action`)}
      hint={t(`shop.errors.${reason}`)}
      onPress={() =>
        router.push({ pathname: `${SUBJECT_ROUTES[reason]}/${subjectId}`, params: { eventId } })
      }
    />
  );
}
