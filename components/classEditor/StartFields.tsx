import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/form/DateTimeField';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useStudio } from '@/hooks/useAccount';
import { getDeviceTimeZone, useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { EventResponse } from '@/services/api/generated';
import type { ClassFormValues } from '@/services/planning/classForm';
import { getLocalDay, getLocalTime } from '@/utils/days';
import { getPlanningRange } from '@/services/planning/calendar';

type Props = { form: UseFormReturn<ClassFormValues>; event: EventResponse | undefined };

export function StartFields({ form, event }: Props) {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const today = useFormatters().getToday();
  const now = useNow();
  const {
    field: day,
    fieldState: { error },
  } = useController({ control: form.control, name: 'day' });
  const { field: time } = useController({ control: form.control, name: 'time' });
  const hasStarted = event && now >= new Date(event.startAt);
  const movesBookings =
    event &&
    event.bookedCount > 0 &&
    (day.value !== getLocalDay(event.startAt, timezone) ||
      time.value !== getLocalTime(event.startAt, timezone));
  const timeZoneHint =
    timezone !== getDeviceTimeZone() &&
    t('planning.editor.timeZone', { timeZone: timezone.replaceAll('_', ' ') });
  const hint = hasStarted ? t('planning.editor.started') : timeZoneHint;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          label={t('planning.editor.day')}
          value={day.value}
          minimumDay={today}
          maximumDay={getPlanningRange(today).lastDay}
          isDisabled={hasStarted}
          onChange={day.onChange}
          className="flex-[3]"
        />
        <DateTimeField
          mode="time"
          label={t('planning.editor.time')}
          value={time.value}
          isDisabled={hasStarted}
          onChange={(value) => {
            time.onChange(value);
            form.clearErrors('day');
          }}
          className="flex-[2]"
        />
      </View>
      {error || hint ? (
        <AppText role={error && 'alert'} variant="caption" color={error ? 'danger' : 'textMuted'}>
          {error?.message ?? hint}
        </AppText>
      ) : null}
      {movesBookings && (
        <Notice
          icon="bell"
          message={t('planning.editor.moveNotice', { count: event.bookedCount })}
        />
      )}
    </View>
  );
}
