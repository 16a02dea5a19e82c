import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetClientImportProgressQuery } from '@/services/api/generated';

const POLLING_INTERVAL_MS = 400;

export function ImportProgress({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { currentData } = useGetClientImportProgressQuery(
    { importId },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const percent = currentData?.percent ?? 0;

  return (
    <FormBody>
      <EmptyState
        icon="upload"
        title={t('clients.import.progress.title')}
        message={t('clients.import.progress.message')}
        action={
          <View
            accessible
            role="progressbar"
            aria-label={t('clients.import.progress.title')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="w-60 gap-2"
          >
            <ProgressBar ratio={percent / 100} />
            <AppText variant="label" className="text-center">
              {formatPercent(percent / 100)}
            </AppText>
          </View>
        }
      />
    </FormBody>
  );
}
