import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useColors } from '@/hooks/useColors';
import type { DateTimePickerProps } from '@/services/adapters/types';

// The picker runs in UTC, which has no daylight saving gaps, so it edits plain wall-clock values.
function getPickerOptions({ mode, value, minimumDay, maximumDay, onChange }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00Z` : `2020-01-01T${value}Z`),
    minimumDate: minimumDay ? new Date(`${minimumDay}T12:00Z`) : undefined,
    maximumDate: maximumDay ? new Date(`${maximumDay}T12:00Z`) : undefined,
    onValueChange: (_event: unknown, date: Date) => {
      const isoText = date.toISOString();
      onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
}

function IosPicker(props: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  return (
    <Sheet title={props.label} isOpen={props.isOpen} onClose={props.onClose} hasWheel>
      <View className="items-center">
        <SystemPicker
          {...getPickerOptions(props)}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.brandText}
          locale={i18n.language}
        />
      </View>
      <Button label={t('common.actions.done')} onPress={props.onClose} />
    </Sheet>
  );
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ ...getPickerOptions(props), is24Hour: true });
    // The system dialog closes by itself, so the request to open it is already served.
    props.onClose();
  });
  useEffect(() => {
    if (props.isOpen) openDialog();
  }, [props.isOpen]);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
