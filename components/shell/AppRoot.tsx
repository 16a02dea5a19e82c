import '@/translation/i18n';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { Provider } from 'react-redux';
import { AdaptersContext } from '@/hooks/useAdapters';
import type { Adapters } from '@/services/adapters/types';
import { createStore } from '@/store/createStore';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Feather.font,
};

type Props = {
  adapters: Adapters;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  initialPath?: string;
};

/** Mounts the routes once the fonts, the cache and the session are read. No request is awaited. */
export function AppRoot({ adapters, routes, initialPath }: Props) {
  const [{ store, restored }] = useState(() => createStore(adapters));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    void restored.finally(() => setIsRestored(true));
  }, [restored]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <ExpoRoot context={routes} location={initialPath} />
      </Provider>
    </AdaptersContext>
  );
}
