import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { ListBody } from '@/components/layout/ListBody';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedRow } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAttendance } from '@/hooks/planning/useAttendance';
import { useToast } from '@/hooks/useToast';
import {
  useCheckInAllMutation,
  type EventResponse,
  type RosterEntry,
  type RosterResponse,
  type RosterWaitlistEntry,
} from '@/services/api/generated';
import { RosterEntrySheet } from './RosterEntrySheet';
import { RosterRow } from './RosterRow';

type Entry = RosterEntry | RosterWaitlistEntry;
type Item = { entry: Entry; sectionTitle?: string; isFirst: boolean; isLast: boolean };

function buildSection(entries: Entry[], sectionTitle?: string): Item[] {
  return entries.map((entry, index) => ({
    entry,
    sectionTitle: index === 0 ? sectionTitle : undefined,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

type Props = { event: EventResponse; roster: RosterResponse; hasStarted: boolean };

export function RosterList({ event, roster, hasStarted }: Props) {
  const { t } = useTranslation();
  const { entries, setAttendance } = useAttendance(event.id, roster.entries);
  const [sheet, setSheet] = useState<{ isOpen: boolean; bookingId?: string }>({ isOpen: false });
  const selectedEntry = entries.find(({ bookingId }) => bookingId === sheet.bookingId);
  const liveEntries = entries.filter(({ status }) => status !== 'cancelled');
  const cancelledEntries = entries.filter(({ status }) => status === 'cancelled');
  const isCancelled = event.status === 'cancelled';

  function renderEntry(entry: Entry) {
    return 'bookingId' in entry ? (
      <RosterRow
        entry={entry}
        onPress={() => setSheet({ isOpen: true, bookingId: entry.bookingId })}
        onSetAttendance={(status) => setAttendance(entry.bookingId, status)}
      />
    ) : (
      <ListRow
        title={entry.name}
        subtitle={t('planning.roster.position', { position: entry.position })}
        leading={<Avatar name={entry.name} photoUrl={entry.photoUrl} />}
        onPress={() => router.push(`/client/${entry.clientId}`)}
      />
    );
  }

  const cancelledNotice = isCancelled && (
    <Notice
      tone="warning"
      title={t('planning.roster.cancelledTitle')}
      message={t('planning.roster.cancelledMessage')}
    />
  );

  return (
    <>
      <ListBody
        isGrouped
        data={[
          ...buildSection(liveEntries),
          ...buildSection(roster.waitlist, t('planning.roster.waitlist')),
          ...buildSection(cancelledEntries, t('planning.roster.cancellations')),
        ]}
        keyExtractor={({ entry }) => ('bookingId' in entry ? entry.bookingId : entry.clientId)}
        header={
          liveEntries.length > 0 ? (
            <CheckInSummary eventId={event.id} entries={liveEntries} />
          ) : (
            cancelledNotice
          )
        }
        empty={
          !isCancelled && (
            <EmptyState
              icon="users"
              title={t('planning.roster.emptyTitle')}
              message={t(
                hasStarted ? 'planning.roster.emptyStarted' : 'planning.roster.emptyMessage',
              )}
            />
          )
        }
        renderItem={({ item: { entry, sectionTitle, isFirst, isLast } }) => (
          <View className={isLast ? 'pb-3' : ''}>
            {sectionTitle ? (
              <View className="pb-3">
                <SectionTitle title={sectionTitle} />
              </View>
            ) : null}
            <GroupedRow isFirst={isFirst} isLast={isLast}>
              {renderEntry(entry)}
            </GroupedRow>
          </View>
        )}
      />
      {selectedEntry && (
        <RosterEntrySheet
          entry={selectedEntry}
          event={event}
          hasStarted={hasStarted}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          onSetAttendance={(status) => setAttendance(selectedEntry.bookingId, status)}
        />
      )}
    </>
  );
}

function CheckInSummary({ eventId, entries }: { eventId: string; entries: RosterEntry[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [checkInAll] = useCheckInAllMutation();
  const attendedCount = entries.filter(({ status }) => status === 'attended').length;

  async function checkInRemainingClients() {
    await checkInAll({ eventId }).unwrap();
    showToast(t('planning.roster.attendanceSaved'));
  }

  return (
    // The fixed height keeps the rows still when the button disappears.
    <View className="-mb-1 -mt-2 min-h-[42px] justify-center">
      <SectionTitle
        title={t('planning.roster.checkedIn', { attended: attendedCount, total: entries.length })}
        action={
          entries.some(({ status }) => status === 'booked') && (
            <WriteButton
              variant="link"
              size="small"
              label={t('planning.roster.checkInAll')}
              onPress={checkInRemainingClients}
            />
          )
        }
      />
    </View>
  );
}
