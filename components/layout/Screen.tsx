import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionStatus } from './ConnectionStatus';

const FLOATING_ACTION_CLEARANCE = 68;

/** What the body must leave free: below its content, and above the keyboard. */
export const BodyInsetsContext = createContext({ bottom: 0, footerHeight: 0 });

type Props = {
  header: ReactNode;
  /** The primary action, fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  /** A button that floats over the bottom right corner of a tab. */
  floatingAction?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, footer, floatingAction, children }: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomWithoutFooter = floatingAction ? FLOATING_ACTION_CLEARANCE : insets.bottom;
  const bodyInsets = footer
    ? { bottom: 0, footerHeight }
    : { bottom: bottomWithoutFooter, footerHeight: 0 };

  return (
    <View className="flex-1 bg-background">
      {header}
      <ConnectionStatus />
      <View className="flex-1">
        <BodyInsetsContext value={bodyInsets}>{children}</BodyInsetsContext>
        {floatingAction ? (
          <View className="absolute bottom-4 right-5">{floatingAction}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-divider bg-surface px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
