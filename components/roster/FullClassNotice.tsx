import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Notice } from '@/components/ui/Notice';
import type { EventResponse } from '@/services/api/generated';

export function FullClassNotice({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const message = t(
    event.waitlistCount > 0 ? 'planning.book.fullWithWaitlist' : 'planning.book.fullMessage',
  );
  return (
    <Notice tone="warning" title={t('planning.book.fullTitle')} message={message}>
      <WriteButton
        variant="secondary"
        size="small"
        label={t('planning.editor.editTitle')}
        onPress={() => router.push(`/class-editor?eventId=${event.id}`)}
        className="mt-1 self-start"
      />
    </Notice>
  );
}
