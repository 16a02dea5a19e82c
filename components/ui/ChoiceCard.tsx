import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cardShadow } from '@/constants/theme';
import { AppText } from './AppText';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown below the text, such as a CreditMeter. */
  children?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** One option of a radio group. */
export function ChoiceCard({ title, subtitle, isSelected, isDisabled, ...props }: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      className={`gap-2.5 rounded-card border-2 bg-surface px-3.5 py-3 active:opacity-80 ${isSelected ? 'border-text' : 'border-surface'}`}
      style={cardShadow}
    >
      <View className="min-h-[32px] flex-row items-center gap-3">
        {props.leading}
        <View className="flex-1">
          <AppText variant="label" color={isDisabled ? 'textMuted' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {!isDisabled && (
          <View
            className={`h-[22px] w-[22px] rounded-full ${isSelected ? 'border-[7px] border-text' : 'border-2 border-fieldBorder'}`}
          />
        )}
      </View>
      {props.children}
    </Pressable>
  );
}
