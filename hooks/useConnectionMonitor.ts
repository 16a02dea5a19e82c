import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { serverDataChanged } from '@/services/api/actions';
import { deviceConnectivityChanged } from '@/store/connectionSlice';
import { useAppDispatch } from './useAppStore';

// The app's own requests tell whether the server is reachable, so no third party is probed.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows the device's connectivity, and refetches on a return to the foreground. */
export function useConnectionMonitor() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      dispatch(deviceConnectivityChanged(isConnected !== false));
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(serverDataChanged());
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [dispatch]);
}
