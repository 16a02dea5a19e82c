import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Attendance } from '@/hooks/planning/useAttendance';
import { useIsOffline } from '@/hooks/useAppStore';
import type { RosterEntry } from '@/services/api/generated';

const FLAGS = [
  { name: 'hasOverduePayment', color: 'danger' },
  { name: 'isFirstClass', color: 'info' },
  { name: 'isLastCredit', color: 'warning' },
] as const;

type Props = {
  entry: RosterEntry;
  onPress: () => void;
  onSetAttendance: (status: Attendance) => void;
};

export function RosterRow({ entry, onPress, onSetAttendance }: Props) {
  const { t } = useTranslation();
  const { status } = entry;
  const hasBadge = status === 'no_show' || status === 'cancelled';
  return (
    <ListRow
      title={entry.name}
      subtitle={<EntrySummary entry={entry} />}
      leading={<Avatar name={entry.name} photoUrl={entry.photoUrl} />}
      trailing={
        hasBadge ? (
          <StatusBadge
            tone={status === 'no_show' ? 'danger' : 'neutral'}
            label={t(`planning.status.${status}`)}
          />
        ) : undefined
      }
      control={!hasBadge && <CheckInButton entry={entry} onSetAttendance={onSetAttendance} />}
      onPress={onPress}
    />
  );
}

function EntrySummary({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const isCancelled = entry.status === 'cancelled';
  const parts = [
    entry.productName ?? t('planning.roster.complimentary'),
    entry.status === 'attended' && t('planning.status.attended'),
    isCancelled && entry.holdsCredit && t('planning.roster.creditKept'),
  ];
  return (
    <>
      {parts.filter(Boolean).join(' · ')}
      {FLAGS.filter(({ name }) => entry[name] && !isCancelled).map(({ name, color }) => (
        <AppText key={name} variant="caption" color="textMuted">
          {' · '}
          <AppText variant="caption" weight="semibold" color={color}>
            {t(`planning.flags.${name}`)}
          </AppText>
        </AppText>
      ))}
    </>
  );
}

function CheckInButton({ entry, onSetAttendance }: Omit<Props, 'onPress'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isChecked = entry.status === 'attended';
  return (
    <Pressable
      role="checkbox"
      aria-label={t('planning.roster.checkInClient', { name: entry.name })}
      aria-checked={isChecked}
      disabled={isOffline}
      hitSlop={6}
      onPress={() => onSetAttendance(isChecked ? 'booked' : 'attended')}
      className={`h-11 w-11 items-center justify-center rounded-full border-[1.5px] active:opacity-70 ${isChecked ? 'border-success bg-success' : 'border-fieldBorder bg-surface'} ${isOffline ? 'opacity-40' : ''}`}
    >
      <Icon name="check" color={isChecked ? 'surface' : 'fieldBorder'} />
    </Pressable>
  );
}
