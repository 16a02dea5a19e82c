import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch, useIsOffline } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { useWriteAction } from '@/hooks/useWriteAction';
import { shareServerFile } from '@/store/requests';

const EXPORT_FILE = { url: '/me/export', name: 'rondo-data.json', mimeType: 'application/json' };

export function ExportDataRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [exportData, isExporting] = useWriteAction(() => dispatch(shareServerFile(EXPORT_FILE)));
  return (
    <ListRow
      icon="download"
      title={t('accounts.profile.exportData')}
      subtitle={t(isOffline ? 'common.offline.hint' : 'accounts.profile.exportDataHint')}
      trailing={isExporting ? <ActivityIndicator color={colors.textMuted} /> : undefined}
      isDisabled={isOffline}
      onPress={exportData}
    />
  );
}
