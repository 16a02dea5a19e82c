import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type FieldFrameProps = { label: string; error?: string; hint?: string; className?: string };

/** The label above a control, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, error, hint, className = '', children } = props;
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const restingBorder = isFocused ? 'border-text' : 'border-fieldBorder';
  return `min-h-[52px] flex-row items-center gap-2 rounded-field border bg-surface px-3.5 ${hasError ? 'border-danger' : restingBorder}`;
}

type FieldButtonProps = {
  label: string;
  text: string;
  icon: IconName;
  hasError: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A field that shows its value and opens a picker. */
export function FieldButton({ label, text, icon, hasError, ...props }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      className={`${getFieldBoxClassName(hasError)} active:opacity-70`}
    >
      <AppText
        variant="subheading"
        weight="regular"
        color={props.isDisabled ? 'textMuted' : 'text'}
        className="flex-1 py-2"
      >
        {text}
      </AppText>
      <Icon name={icon} size={18} color="textMuted" />
    </Pressable>
  );
}
