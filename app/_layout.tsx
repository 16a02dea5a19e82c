import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmDialogProvider } from '@/components/ui/ConfirmDialog';
import { ToastProvider } from '@/components/ui/Toast';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppSelector } from '@/hooks/useAppStore';
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { getDeviceLanguage, setLanguage } from '@/translation/i18n';

export default function RootLayout() {
  const { Overlay } = useAdapters();
  const user = useAppSelector((state) => state.session.user);
  const navigationTheme = useNavigationTheme();
  useConnectionMonitor();
  useLayoutEffect(() => setLanguage(user?.locale ?? getDeviceLanguage()), [user?.locale]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ToastProvider>
          <ConfirmDialogProvider>
            <BottomSheetModalProvider>
              <StatusBar style="auto" />
              <ThemeProvider value={navigationTheme}>
                <Stack screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="index" />
                  <Stack.Protected guard={user !== null}>
                    <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
                  </Stack.Protected>
                  <Stack.Protected guard={user === null}>
                    <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
                  </Stack.Protected>
                </Stack>
              </ThemeProvider>
              {Overlay && <Overlay />}
            </BottomSheetModalProvider>
          </ConfirmDialogProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
