import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOffline } from '@/hooks/useAppStore';
import type { EventResponse, EventSeriesResponse } from '@/services/api/generated';
import { CancelClassForm } from './CancelClassForm';
import { RosterMessageSheet } from './RosterMessageSheet';

type Props = { event: EventResponse; series: EventSeriesResponse | undefined };

/** The header button of a roster, with the sheets that it opens. */
export function ClassMenu({ event, series }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'message' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isScheduled = event.status === 'scheduled';
  const hasRecipients = event.bookedCount + event.waitlistCount > 0;

  function openEditor(href: Href) {
    closeSheet();
    router.push(href);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet
        title={event.title}
        subtitle={isOffline ? t('common.offline.hint') : undefined}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      >
        <RowGroup>
          {isScheduled && (
            <ListRow
              icon="edit-2"
              title={t('planning.editor.editTitle')}
              isDisabled={isOffline}
              onPress={() => openEditor(`/class-editor?eventId=${event.id}`)}
            />
          )}
          <ListRow
            icon="copy"
            title={t('planning.editor.duplicate')}
            isDisabled={isOffline}
            onPress={() => openEditor(`/class-editor?duplicateOf=${event.id}`)}
          />
          {isScheduled && (
            <ListRow
              icon="message-circle"
              title={t('planning.message.title')}
              subtitle={hasRecipients ? undefined : t('planning.cancel.nobodyBooked')}
              isDisabled={isOffline || !hasRecipients}
              onPress={() => setOpenSheet('message')}
            />
          )}
          {isScheduled && (
            <ListRow
              icon="x-circle"
              tone="danger"
              title={t('planning.cancel.submit', { count: 1 })}
              isDisabled={isOffline}
              onPress={() => setOpenSheet('cancel')}
            />
          )}
        </RowGroup>
      </Sheet>
      <RosterMessageSheet event={event} isOpen={openSheet === 'message'} onClose={closeSheet} />
      <Sheet
        title={t('planning.cancel.title')}
        subtitle={event.title}
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
      >
        <CancelClassForm event={event} series={series} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
