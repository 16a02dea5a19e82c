import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { FieldButton, FieldFrame } from '@/components/ui/FieldFrame';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { getDeviceTimeZone } from '@/hooks/useFormatters';
import { useListTimezonesQuery, type TimezoneResponse } from '@/services/api/generated';
import { formatUtcOffset, searchTimezones } from '@/utils/timezones';

const SUGGESTED_NAMES = ['Europe/Paris', 'Europe/Berlin', 'Europe/Madrid', 'Europe/Lisbon'];
const MAX_RESULT_COUNT = 30;

type Props = { value: string; onChange: (timezone: string) => void };

function TimezoneSearch({ timezones, value, onChange }: Props & { timezones: TimezoneResponse[] }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const suggestedNames = new Set([value, getDeviceTimeZone(), ...SUGGESTED_NAMES]);
  const results = search.trim()
    ? searchTimezones(timezones, search).slice(0, MAX_RESULT_COUNT)
    : timezones.filter(({ ianaName }) => suggestedNames.has(ianaName));

  return (
    <>
      <TextField
        label={t('accounts.settings.timezoneSearch')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        returnKeyType="search"
      />
      {/* The minimum height keeps the sheet from jumping with each keystroke. */}
      <View role="radiogroup" className="min-h-[288px] gap-2">
        {results.map(({ ianaName, city, country, utcOffsetMinutes }) => (
          <ChoiceCard
            key={ianaName}
            title={city}
            subtitle={`${country} · ${formatUtcOffset(utcOffsetMinutes)}`}
            isSelected={ianaName === value}
            onPress={() => onChange(ianaName)}
          />
        ))}
        {results.length === 0 && (
          <AppText color="textMuted">{t('accounts.settings.noTimezone')}</AppText>
        )}
      </View>
    </>
  );
}

export function TimezoneField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useListTimezonesQuery({ locale: useAccount().user.locale });
  const selected = query.currentData?.items.find(({ ianaName }) => ianaName === value);
  const label = t('accounts.settings.timezone');

  function selectTimezone(timezone: string) {
    onChange(timezone);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={t('accounts.settings.timezoneHint')}>
      <FieldButton
        label={label}
        text={selected ? `${selected.city} · ${formatUtcOffset(selected.utcOffsetMinutes)}` : value}
        icon="chevron-down"
        hasError={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <QueryState isInline query={query} skeleton={<CardsSkeleton count={4} />}>
          {({ items }) => (
            <TimezoneSearch timezones={items} value={value} onChange={selectTimezone} />
          )}
        </QueryState>
      </Sheet>
    </FieldFrame>
  );
}
