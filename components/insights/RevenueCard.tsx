import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { InsightsPeriod, InsightsResponse } from '@/services/api/generated';

const CHART_HEIGHT = 110;
const MIN_BAR_HEIGHT = 4;

type Props = { insights: InsightsResponse; period: InsightsPeriod };

/** Tapping a bar shows its own amount in place of the total. */
export function RevenueCard({ insights, period }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatPrice } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { revenueBuckets: buckets, revenueChangeRatio: changeRatio } = insights;
  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const highlightedIndex = selectedIndex ?? buckets.length - 1;
  const maxCents = Math.max(1, ...buckets.map(({ amountCents }) => amountCents));
  const hasRevenue = buckets.some(({ amountCents }) => amountCents !== 0);
  const nameBucket = (day: string) => formatDate(day, period === 'year' ? 'monthAndYear' : 'full');

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="caption" color="textMuted">
            {selectedBucket ? nameBucket(selectedBucket.firstDay) : t(`insights.revenue.${period}`)}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatPrice(selectedBucket?.amountCents ?? insights.revenueCents)}
          </AppText>
        </View>
        {changeRatio !== null && !selectedBucket && (
          <StatusBadge
            tone={changeRatio < 0 ? 'warning' : 'success'}
            icon={changeRatio < 0 ? 'trending-down' : 'trending-up'}
            label={formatPercent(changeRatio)}
          />
        )}
      </View>
      <View className="flex-row">
        {buckets.map(({ firstDay, amountCents }, index) => (
          <Pressable
            key={firstDay}
            role="button"
            aria-label={`${nameBucket(firstDay)}: ${formatPrice(amountCents)}`}
            onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
            className="flex-1 items-center gap-1.5 active:opacity-70"
          >
            <View className="w-3/4 justify-end" style={{ height: CHART_HEIGHT }}>
              <View
                className={`rounded-md ${getBarColor(amountCents, index === highlightedIndex)}`}
                style={{
                  height: Math.max((amountCents / maxCents) * CHART_HEIGHT, MIN_BAR_HEIGHT),
                }}
              />
            </View>
            {period !== 'month' && (
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {formatDate(firstDay, period === 'year' ? 'monthNarrow' : 'weekdayShort').slice(
                  0,
                  3,
                )}
              </AppText>
            )}
          </Pressable>
        ))}
        {!hasRevenue && (
          <View
            className="absolute inset-x-4 top-0 justify-center"
            style={{ height: CHART_HEIGHT, pointerEvents: 'none' }}
          >
            <AppText color="textMuted" className="text-center">
              {t('insights.noRevenue')}
            </AppText>
          </View>
        )}
      </View>
      {period === 'month' && (
        <View className="-mt-1.5 flex-row justify-between">
          {[buckets[0], buckets.at(-1)].map(
            (bucket) =>
              bucket && (
                <AppText key={bucket.firstDay} variant="caption" color="textMuted">
                  {formatDate(bucket.firstDay, 'short')}
                </AppText>
              ),
          )}
        </View>
      )}
    </Card>
  );
}

function getBarColor(amountCents: number, isHighlighted: boolean): string {
  if (isHighlighted) return 'bg-inverse';
  return amountCents > 0 ? 'bg-brand' : 'bg-divider';
}
