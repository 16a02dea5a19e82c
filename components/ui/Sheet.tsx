import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { useBackPress } from '@/hooks/useBackPress';
import { useConfirmDiscard } from '@/hooks/useDiscardPrompt';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';

type Props = {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  /** When a text field of the sheet was edited, called only after the user agrees to discard it. */
  onClose: () => void;
  /** A picker wheel needs the vertical drag that otherwise closes the sheet. */
  hasWheel?: boolean;
  /** Mounted only while the sheet is shown, and outside the screen's own providers. */
  children: ReactNode;
};

// `aria-modal` hides only siblings from VoiceOver, and this view is the navigator's sibling.
function ModalContainer({ children }: { children?: ReactNode }) {
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

// The library's own background and handle have English screen reader labels.
function Background() {
  return <View className="absolute inset-0 rounded-t-sheet bg-background" />;
}

function Handle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-fieldBorder opacity-50" />;
}

export function Sheet({ title, subtitle, isOpen, onClose, hasWheel, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const [editedFieldCount, setEditedFieldCount] = useState(0);
  const hasEdits = editedFieldCount > 0;
  // Sheets render above the navigator, where they would cover a screen that a link opens.
  const isShown = useIsFocused() && isOpen;

  const registerEdit = useCallback(() => {
    setEditedFieldCount((count) => count + 1);
    return () => setEditedFieldCount((count) => count - 1);
  }, []);

  const confirmDismissal = useCallback(async () => {
    if (await confirmDiscard()) modal.current?.dismiss();
  }, [confirmDiscard]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        {...(hasEdits && { pressBehavior: 0, onPress: confirmDismissal })}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    ),
    [confirmDismissal, hasEdits],
  );

  const requestClose = hasEdits ? confirmDismissal : onClose;
  useBackPress(isShown ? requestClose : undefined);

  useEffect(() => {
    if (isShown) {
      Keyboard.dismiss();
      isPresented.current = true;
      modal.current?.present();
    } else if (isPresented.current) {
      // The library ignores the next present() after a dismiss() of a closed sheet.
      modal.current?.dismiss();
    }
  }, [isShown]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={!hasWheel}
      enablePanDownToClose={!hasEdits}
      topInset={insets.top + spacing.gutter}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => {
        isPresented.current = false;
        if (isShown) onClose();
      }}
    >
      <SheetScrollView registerEdit={registerEdit}>
        <View
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + spacing.gutter }}
          onAccessibilityEscape={requestClose}
        >
          <View className="-mr-2 flex-row items-start">
            <View className="flex-1 pt-2">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
            </View>
            <IconButton
              icon="x"
              color="textMuted"
              label={t('common.actions.close')}
              onPress={requestClose}
            />
          </View>
          {children}
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
