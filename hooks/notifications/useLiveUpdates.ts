import { useEffect } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { serverDataChanged } from '@/services/api/actions';
import { openLiveConnection } from '@/services/live/connection';
import { applySpots } from '@/store/liveSpots';
import { useIsForeground } from './useIsForeground';

/** Holds the live socket open while the app is in the foreground and has a network. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const { apiUrl } = useAdapters();
  const token = useAppSelector((state) => state.session.token);
  const isDeviceOnline = useAppSelector((state) => state.connection.isDeviceOnline);
  const isForeground = useIsForeground();
  // A socket covers the studios that its user had when it connected.
  const studioCount = useAccount().studios.length;

  useEffect(() => {
    if (!token || !isDeviceOnline || !isForeground) return;
    return openLiveConnection({
      apiUrl,
      token,
      onSpots: (events) => dispatch(applySpots(events)),
      onChange: () => dispatch(serverDataChanged()),
    });
  }, [apiUrl, dispatch, isDeviceOnline, isForeground, studioCount, token]);
}
