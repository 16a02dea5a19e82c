import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cardShadow } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** Shown on a tinted strip, usually a price or a total. */
  footer?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Applies to the padded content. */
  className?: string;
};

const SURFACE = 'overflow-hidden rounded-card bg-surface';

export function Card({ children, footer, onPress, accessibilityLabel, className = '' }: Props) {
  const content = (
    <>
      <View className={`p-4 ${className}`}>{children}</View>
      {footer ? (
        <View className="flex-row items-center justify-between gap-3 bg-brandTint px-4 py-3">
          {footer}
        </View>
      ) : null}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${SURFACE} active:opacity-80`}
      style={cardShadow}
    >
      {content}
    </Pressable>
  ) : (
    <View className={SURFACE} style={cardShadow}>
      {content}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={SURFACE} style={cardShadow}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key: string }).key}>
          {index > 0 && <View className="h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list that looks like a RowGroup. */
export function GroupedRow(props: { children: ReactNode; isFirst: boolean; isLast: boolean }) {
  const top = props.isFirst ? 'rounded-t-card' : 'border-t border-divider';
  return (
    <View className={`overflow-hidden bg-surface ${top} ${props.isLast ? 'rounded-b-card' : ''}`}>
      {props.children}
    </View>
  );
}
