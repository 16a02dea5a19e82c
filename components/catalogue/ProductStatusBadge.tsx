import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { ProductStatus } from '@/services/api/generated';

export const PRODUCT_STATUS_TONES = {
  draft: 'warning',
  published: 'success',
  archived: 'neutral',
} as const;

export function ProductStatusBadge({ status }: { status: ProductStatus }) {
  const { t } = useTranslation();
  return (
    <StatusBadge label={t(`shop.statuses.${status}.name`)} tone={PRODUCT_STATUS_TONES[status]} />
  );
}
