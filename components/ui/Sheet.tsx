import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
  /** A picker wheel needs the vertical drag that otherwise closes the sheet. */
  hasWheel?: boolean;
  /** Mounted only while the sheet is shown, and outside the screen's own providers. */
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function Sheet({ title, subtitle, isOpen, onClose, hasWheel, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      // The library ignores the next present() after a dismiss() of a closed sheet.
      if (isPresented.current) modal.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    isPresented.current = true;
    modal.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={!hasWheel}
      maxDynamicContentSize={height - insets.top - spacing.gutter}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.fieldBorder, opacity: 0.5, width: 40 }}
      onDismiss={() => {
        isPresented.current = false;
        if (isOpen) onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          className="gap-3 px-5"
          style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.gutter }}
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
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
