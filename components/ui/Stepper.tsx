import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

/** A row for a small number. Put it in a RowGroup. */
export function Stepper({ title, subtitle, value, min, max, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={
        <View className="flex-row items-center">
          <IconButton
            variant="tinted"
            icon="minus"
            label={t('common.actions.decrease', { label: title })}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <AppText variant="heading" aria-live="polite" className="min-w-[40px] text-center">
            {value}
          </AppText>
          <IconButton
            variant="tinted"
            icon="plus"
            label={t('common.actions.increase', { label: title })}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}
