import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/adapters/types';

export function BrowserDateTimePicker({ label, isOpen, onClose, ...props }: DateTimePickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={label} isOpen={isOpen} onClose={onClose}>
      <input
        aria-label={label}
        type={props.mode}
        defaultValue={props.value}
        min={props.minimumDay}
        max={props.maximumDay}
        onChange={({ target }) => target.value && props.onChange(target.value)}
        style={{ fontSize: 20, padding: 12 }}
      />
      <Button label={t('common.actions.done')} onPress={onClose} />
    </Sheet>
  );
}
