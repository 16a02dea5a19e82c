import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import type { StudioPreviewResponse } from '@/services/api/generated';

type Props = { studio: StudioPreviewResponse; overline?: string };

export function StudioPreviewCard({ studio, overline }: Props) {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-1 py-6">
      <Avatar name={studio.name} photoUrl={studio.photoUrl} size={80} />
      {overline ? (
        <AppText variant="caption" weight="semibold" color="brandText" className="-mb-2 mt-2">
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" variant="heading" numberOfLines={3} className="mt-2 text-center">
        {studio.name}
      </AppText>
      <AppText color="textMuted" numberOfLines={1} className="text-center">
        {t('accounts.join.withCoach', { name: studio.coachName })}
      </AppText>
      {studio.address ? (
        <AppText variant="caption" color="textMuted" className="text-center">
          {studio.address}
        </AppText>
      ) : null}
    </Card>
  );
}
