import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Redirect, Stack } from 'expo-router';
import { useMemo } from 'react';
import { BackgroundSync } from '@/components/shell/BackgroundSync';
import { AccountContext } from '@/hooks/useAccount';
import { useAppSelector } from '@/hooks/useAppStore';

export default function SignedInLayout() {
  const { user, studios, selectedStudioId } = useAppSelector((state) => state.session);
  const studio = studios.find(({ id }) => id === selectedStudioId) ?? studios[0];
  const account = useMemo(() => user && { user, studios, studio }, [user, studios, studio]);
  if (!account) return null;

  return (
    <AccountContext value={account}>
      {/* Sheets render at their provider, and need the account. */}
      <BottomSheetModalProvider>
        <BackgroundSync />
        <Stack
          // A native modal would cover sheets and toasts, so a modal only slides in like one.
          screenOptions={({ route }) => ({
            headerShown: false,
            animation: route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default',
          })}
          screenLayout={({ route, children }) =>
            studio || route.name.startsWith('(account)') ? (
              children
            ) : (
              <Redirect href="/join-studio" />
            )
          }
        >
          <Stack.Screen name="(tabs)" />
        </Stack>
      </BottomSheetModalProvider>
    </AccountContext>
  );
}
