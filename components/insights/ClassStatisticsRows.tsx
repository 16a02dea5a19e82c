import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClassStatistics } from '@/services/api/generated';

export function ClassStatisticsRows({ classes }: { classes: ClassStatistics[] }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <RowGroup>
      {classes.map(({ title, color, classCount, fillRatio, noShowRatio }) => (
        <View key={title} accessible className="gap-1.5 px-4 py-3">
          <View className="flex-row justify-between gap-3">
            <AppText variant="label" className="flex-1">
              {title}
            </AppText>
            <AppText variant="label">
              {t('insights.classFill', { percent: formatPercent(fillRatio) })}
            </AppText>
          </View>
          <ProgressBar ratio={fillRatio} color={color} />
          <AppText variant="caption" color="textMuted">
            {t('insights.classDetails', { count: classCount, percent: formatPercent(noShowRatio) })}
          </AppText>
        </View>
      ))}
      {classes.length === 0 && (
        <ListRow
          icon="calendar"
          title={t('insights.noClasses')}
          subtitle={t('insights.noClassesHint')}
        />
      )}
    </RowGroup>
  );
}
