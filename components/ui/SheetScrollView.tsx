import {
  BottomSheetScrollView,
  useBottomSheetInternal,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View, type FocusEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SheetFieldContext } from '@/hooks/useSheetField';

// Leaves the label of the focused field visible.
const FIELD_TOP_OFFSET = 48;

type Props = { registerEdit: () => () => void; children: ReactNode };

/** The scrolling body of a Sheet. It keeps the focused text field above the keyboard. */
export function SheetScrollView({ registerEdit, children }: Props) {
  const { animatedKeyboardState } = useBottomSheetInternal();
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FocusEvent['currentTarget']>(null);

  // The sheet follows the keyboard only once it has a target, as BottomSheetTextInput sets one.
  function reportFocus({ currentTarget, nativeEvent: { target } }: FocusEvent) {
    focusedField.current = currentTarget;
    animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  // A tall sheet shrinks for the keyboard, which can move the field out of the viewport.
  function scrollToFocusedField() {
    if (!KeyboardController.isVisible() || !content.current) return;
    focusedField.current?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(y - FIELD_TOP_OFFSET, 0), animated: false }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={content} collapsable={false}>
        <SheetFieldContext value={{ reportFocus, registerEdit }}>{children}</SheetFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}
