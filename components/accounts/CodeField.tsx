import { useEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { fontFamilies, radii, textStyles } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = FieldFrameProps & {
  value: string;
  /** Receives the raw text, which may be a pasted link or a code with spaces. */
  onChangeText: (text: string) => void;
  autoFocus: boolean;
  inputProps: TextInputProps;
};

/** Six boxes, one for each character. */
export function CodeField({ value, onChangeText, autoFocus, inputProps, ...frame }: Props) {
  const colors = useColors();
  const input = useRef<OtpInputRef>(null);
  // OtpInput has no `value` prop.
  useEffect(() => input.current?.setValue(value), [value]);

  return (
    <FieldFrame {...frame}>
      <OtpInput
        ref={input}
        type="alphanumeric"
        autoFocus={autoFocus}
        focusColor={frame.error ? colors.danger : colors.text}
        textProps={{ maxFontSizeMultiplier: 1.2 }}
        textInputProps={{
          'aria-label': frame.label,
          maxLength: undefined,
          autoCorrect: false,
          onChangeText,
          ...inputProps,
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            borderRadius: radii.field,
            borderColor: frame.error ? colors.danger : colors.fieldBorder,
            backgroundColor: colors.surface,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: {
            color: colors.text,
            fontFamily: fontFamilies.semibold,
            fontSize: textStyles.title.fontSize,
            lineHeight: textStyles.title.lineHeight,
          },
        }}
      />
    </FieldFrame>
  );
}
