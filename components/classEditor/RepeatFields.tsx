import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DateTimeField } from '@/components/form/DateTimeField';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { getDefaultLastDay, getIsoWeekday, type RepeatValues } from '@/services/planning/classForm';
import { getWeekStart, listDays } from '@/utils/days';

const MAX_INTERVAL_WEEKS = 8;

type Props = {
  value: RepeatValues;
  day: string;
  ownWeekday: number;
  /** An existing series cannot be switched off. It ends on its last day. */
  canSwitchOff: boolean;
  onChange: (value: RepeatValues) => void;
};

export function RepeatFields(props: Props) {
  const { value, day, canSwitchOff, onChange } = props;
  const { t } = useTranslation();
  return (
    <RowGroup>
      {canSwitchOff && (
        <SwitchRow
          icon="repeat"
          title={t('planning.repeat.title')}
          subtitle={t('planning.repeat.summary')}
          value={value.isOn}
          onChange={(isOn) => onChange({ ...value, isOn })}
        />
      )}
      {value.isOn && <WeekdayChoices {...props} />}
      {value.isOn && (
        <Stepper
          title={t('planning.repeat.interval', { count: value.intervalWeeks })}
          value={value.intervalWeeks}
          min={1}
          max={MAX_INTERVAL_WEEKS}
          onChange={(intervalWeeks) => onChange({ ...value, intervalWeeks })}
        />
      )}
      {value.isOn && (
        <View>
          <SwitchRow
            title={t('planning.repeat.hasEnd')}
            subtitle={value.lastDay ? undefined : t('planning.repeat.noEnd')}
            value={value.lastDay !== null}
            onChange={(hasEnd) =>
              onChange({ ...value, lastDay: hasEnd ? getDefaultLastDay(day) : null })
            }
          />
          {value.lastDay && (
            <DateTimeField
              mode="date"
              label={t('planning.repeat.lastDay')}
              value={value.lastDay}
              minimumDay={day}
              onChange={(lastDay) => onChange({ ...value, lastDay })}
              className="px-4 pb-4"
            />
          )}
        </View>
      )}
    </RowGroup>
  );
}

function WeekdayChoices({ value, day, ownWeekday, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function toggleWeekday(weekday: number) {
    const otherWeekdays = value.otherWeekdays.includes(weekday)
      ? value.otherWeekdays.filter((other) => other !== weekday)
      : [...value.otherWeekdays, weekday].sort();
    onChange({ ...value, otherWeekdays });
  }

  return (
    <FieldFrame
      label={t('planning.repeat.days')}
      hint={t('planning.repeat.daysHint')}
      className="p-4"
    >
      <View className="flex-row gap-1">
        {listDays(getWeekStart(day), 7).map((date) => {
          const weekday = getIsoWeekday(date);
          const isChecked = weekday === ownWeekday || value.otherWeekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={formatDate(date, 'weekday')}
              aria-checked={isChecked}
              disabled={weekday === ownWeekday}
              hitSlop={2}
              onPress={() => toggleWeekday(weekday)}
              className={`h-11 flex-1 items-center justify-center rounded-field active:opacity-70 ${isChecked ? 'bg-inverse' : 'bg-background'}`}
            >
              <AppText
                variant="caption"
                weight="semibold"
                color={isChecked ? 'onInverse' : 'text'}
                maxFontSizeMultiplier={1.1}
              >
                {formatDate(date, 'weekdayShort').replace('.', '').slice(0, 3)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
