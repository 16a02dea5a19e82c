import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import {
  useCancelEventMutation,
  type EditScope,
  type EventResponse,
  type EventSeriesResponse,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

type Props = { event: EventResponse; series: EventSeriesResponse | undefined; onClose: () => void };

export function CancelClassForm({ event, series, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const [cancelEvent] = useCancelEventMutation();
  const [scope, setScope] = useState<EditScope>('single');
  const { classCount, clientCount } =
    series && scope === 'following'
      ? series.following
      : { classCount: 1, clientCount: event.bookedCount };

  async function cancelClass() {
    await cancelEvent({ eventId: event.id, request: { scope } }).unwrap();
    showToast(t('planning.cancel.done', { count: classCount }));
    onClose();
    goBack();
  }

  return (
    <>
      {series && (
        <>
          <ChoiceCard
            title={t('planning.scope.single')}
            subtitle={formatDate(event.startAt, 'full')}
            isSelected={scope === 'single'}
            onPress={() => setScope('single')}
          />
          <ChoiceCard
            title={t('planning.scope.following')}
            subtitle={t('planning.cancel.stopsRepeating')}
            isSelected={scope === 'following'}
            onPress={() => setScope('following')}
          />
        </>
      )}
      <Notice
        tone="warning"
        title={t('planning.cancel.irreversible')}
        message={
          clientCount > 0
            ? t('planning.cancel.refunds', { count: clientCount })
            : t('planning.cancel.nobodyBooked')
        }
      />
      <WriteButton
        variant="danger"
        label={t('planning.cancel.submit', { count: classCount })}
        onPress={cancelClass}
      />
      <Button variant="secondary" label={t('planning.cancel.keep')} onPress={onClose} />
    </>
  );
}
