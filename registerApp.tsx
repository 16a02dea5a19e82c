import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './components/shell/AppRoot';
import type { Adapters } from './services/adapters/types';

export function registerApp(adapters: Adapters) {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot adapters={adapters} routes={require.context('./app')} />);
}
