import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast } from '@/hooks/useToast';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATIONS_MS = { success: 3000, danger: 6000 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: 'success' | 'danger' } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
    void notificationAsync(NotificationFeedbackType[tone === 'success' ? 'Success' : 'Error']);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(180)}
          style={{
            position: 'absolute',
            top: insets.top + 8,
            left: 20,
            right: 20,
            pointerEvents: 'none',
          }}
        >
          <View className="flex-row items-center gap-3 rounded-card bg-inverse px-4 py-3.5">
            <Icon
              name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
              color="onInverseAccent"
            />
            <AppText role="alert" weight="medium" color="onInverse" className="flex-1">
              {toast.message}
            </AppText>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}
