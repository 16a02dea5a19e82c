import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from './ProgressBar';

const MAX_SEGMENT_COUNT = 20;

export function CreditMeter({ left, total }: { left: number; total: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.creditMeter', { left, total })}>
      {total > MAX_SEGMENT_COUNT ? (
        <ProgressBar ratio={left / total} />
      ) : (
        <View className="flex-row gap-1">
          {Array.from({ length: total }, (_, index) => (
            <View
              key={index}
              className={`h-2 flex-1 rounded-full ${index < left ? 'bg-brand' : 'bg-divider'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
