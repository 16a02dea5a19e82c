import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Replaces Android's back action while `onBackPress` is defined and the screen is focused.
 * The handler that was enabled last takes precedence.
 */
export function useBackPress(onBackPress: (() => unknown) | undefined) {
  const isEnabled = useIsFocused() && onBackPress !== undefined;
  const handleBackPress = useEffectEvent(() => onBackPress?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
