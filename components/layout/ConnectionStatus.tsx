import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { useAppSelector, useIsOffline } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootState } from '@/store/createStore';

function selectLastLoadedAt({ api }: RootState): number {
  return Math.max(0, ...Object.values(api.queries).map((entry) => entry?.fulfilledTimeStamp ?? 0));
}

export function ConnectionStatus() {
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  return useIsOffline() && isSignedIn ? <OfflineMessage /> : null;
}

function OfflineMessage() {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const isDeviceOnline = useAppSelector((state) => state.connection.isDeviceOnline);
  const lastLoadedAt = useAppSelector(selectLastLoadedAt);

  const sentences = [t(isDeviceOnline ? 'common.offline.unreachable' : 'common.offline.banner')];
  if (lastLoadedAt > 0) {
    const loadedAt = new Date(lastLoadedAt);
    const time = `${formatRelativeDay(loadedAt, 'short')}, ${formatTime(loadedAt)}`;
    sentences.push(t('common.offline.savedAt', { time }));
  }
  return <ConnectionBanner message={sentences.join(' ')} />;
}
