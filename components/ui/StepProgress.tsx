import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

/** The header of a step form. `step` counts from 1. */
export function StepProgress({
  step,
  total,
  title,
}: {
  step: number;
  total: number;
  title: string;
}) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="mb-2 flex-row gap-1.5">
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index < step ? 'bg-headerActive' : 'bg-headerControl'}`}
          />
        ))}
      </View>
      <AppText variant="caption" weight="semibold" color="headerMuted">
        {t('common.step', { step, total })}
      </AppText>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </View>
  );
}
