import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/constants/theme';
import { useBodyProps } from './useBodyProps';

/** A scrolling page of cards, with pull to refresh. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const { padding, refreshControl } = useBodyProps();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...padding, gap: spacing.cardGap, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling form that keeps the focused field above the keyboard and the footer. */
export function FormBody({ children }: { children: ReactNode }) {
  const { padding, footerHeight } = useBodyProps();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + 32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, gap: 16, flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
