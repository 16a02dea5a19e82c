import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Button } from './Button';
import { FieldButton, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Sheet } from './Sheet';

type Props<Value> = FieldFrameProps & {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

/** The native picker: a wheel in a sheet on iOS, and the system's dialog on Android. */
export function SelectField<Value extends string | number>(props: Props<Value>) {
  const { options, value, onChange, isDisabled, ...frame } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const emptyOption = { value, label: t('common.choose') };
  const listedOptions = selectedOption ? options : [emptyOption, ...options];

  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      prompt={frame.label}
      enabled={!isDisabled}
      selectedValue={value}
      onValueChange={(_, index) => onChange(listedOptions[index]?.value ?? value)}
      itemStyle={{ color: colors.text }}
      // Android opens its dialog only from the picker itself, which invisibly covers the field.
      // TalkBack skips a view whose opacity is 0.
      style={!isWheel && [StyleSheet.absoluteFill, { opacity: 0.01 }]}
    >
      {listedOptions.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frame}>
      <View>
        <View aria-hidden={!isWheel}>
          <FieldButton
            label={frame.label}
            text={(selectedOption ?? emptyOption).label}
            icon="chevron-down"
            hasError={Boolean(frame.error)}
            isDisabled={isDisabled}
            onPress={() => setIsOpen(true)}
          />
        </View>
        {isWheel ? (
          <Sheet title={frame.label} isOpen={isOpen} onClose={() => setIsOpen(false)} hasWheel>
            {picker}
            <Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />
          </Sheet>
        ) : (
          picker
        )}
      </View>
    </FieldFrame>
  );
}
