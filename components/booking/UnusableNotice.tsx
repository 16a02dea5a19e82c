import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import type { BookingOptionsResponse } from '@/services/api/generated';

type Props = { options: BookingOptionsResponse; categoryName: string; title?: string };

/** Says why no entitlement can pay for a class. Renders nothing when one can. */
export function UnusableNotice({ options, categoryName, title }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { unusableReason: reason, unusableEntitlement: entitlement } = options;
  if (!reason) return null;

  const message = entitlement
    ? t(`booking.reasons.${reason}`, {
        name: entitlement.name,
        category: categoryName,
        limit: entitlement.weeklyBookingLimit,
        validFrom: formatDate(entitlement.validFrom),
        validUntil: formatDate(entitlement.validUntil),
      })
    : t('booking.reasons.no_entitlement');
  return (
    <Notice tone={entitlement || title ? 'warning' : 'info'} title={title} message={message} />
  );
}
