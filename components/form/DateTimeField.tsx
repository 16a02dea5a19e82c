import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FieldButton, FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateTimePickerProps } from '@/services/adapters/types';

type Props = FieldFrameProps &
  Omit<DateTimePickerProps, 'isOpen' | 'onClose'> & { isDisabled?: boolean };

export function DateTimeField({ error, hint, className, isDisabled, ...picker }: Props) {
  const { DateTimePicker } = useAdapters();
  const { formatDate, getToday } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode, value } = picker;
  const dateStyle = value.slice(0, 4) === getToday().slice(0, 4) ? 'shortWithWeekday' : 'long';

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <FieldButton
        label={label}
        text={mode === 'date' ? formatDate(value, dateStyle) : value}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        hasError={Boolean(error)}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <DateTimePicker {...picker} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </FieldFrame>
  );
}
