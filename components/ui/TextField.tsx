import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useSheetField } from '@/hooks/useSheetField';
import { AppText } from './AppText';
import { FieldFrame, getFieldBoxClassName, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

export type TextFieldProps = FieldFrameProps &
  TextInputProps & { prefix?: string; trailing?: ReactNode; ref?: Ref<TextInput> };

export function BareTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="min-w-0 flex-1 self-stretch px-0 py-2.5 text-[16px] text-text outline-none"
      style={[{ fontFamily: fontFamilies.regular }, style]}
      {...props}
    />
  );
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, className, prefix, trailing, secureTextEntry, ...input } = props;
  const { t } = useTranslation();
  const reportFocusToSheet = useSheetField(input);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={getFieldBoxClassName(Boolean(error), isFocused)}>
        {prefix ? (
          <AppText variant="subheading" weight="regular" color="textMuted">
            {prefix}
          </AppText>
        ) : null}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={input.multiline && { minHeight: 96, textAlignVertical: 'top' }}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusToSheet?.(event);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
        {secureTextEntry && (
          <View className="-mr-2.5">
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              color="textMuted"
              label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
