import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttentionRows } from '@/components/insights/AttentionRows';
import { ClassStatisticsRows } from '@/components/insights/ClassStatisticsRows';
import { InsightsSkeleton } from '@/components/insights/InsightsSkeleton';
import { RevenueCard } from '@/components/insights/RevenueCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useGetAttentionSummaryQuery,
  useGetInsightsQuery,
  type InsightsPeriod,
} from '@/services/api/generated';

const PERIODS = ['week', 'month', 'year'] as const;

export default function InsightsScreen() {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const [period, setPeriod] = useState<InsightsPeriod>('year');
  const insightsQuery = useGetInsightsQuery({ period });
  const attentionQuery = useGetAttentionSummaryQuery();

  const header = (
    <ScreenHeader
      title={t('insights.title')}
      action={
        <IconButton
          icon="download"
          label={t('insights.exports.title')}
          onPress={() => router.push('/exports')}
        />
      }
    >
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`insights.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <QueryState query={insightsQuery} skeleton={<InsightsSkeleton />}>
        {(insights) => (
          <ScrollBody>
            <RevenueCard key={period} insights={insights} period={period} />
            <View className="flex-row gap-3">
              <StatTile
                value={formatPrice(insights.monthlyRecurringCents)}
                label={t('insights.recurring')}
              />
              <StatTile
                value={insights.fillRatio === null ? '–' : formatPercent(insights.fillRatio)}
                label={t('insights.filled')}
              />
            </View>
            <SectionTitle title={t('insights.attention.title')} />
            <QueryState query={attentionQuery} skeleton={<RowsSkeleton count={2} />} isInline>
              {(summary) => <AttentionRows summary={summary} />}
            </QueryState>
            <SectionTitle title={t('insights.byClass')} />
            <ClassStatisticsRows classes={insights.classes} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
