import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/form/DateTimeField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Chip } from '@/components/ui/Chip';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { IconTile } from '@/components/ui/IconTile';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import type { ExportKind } from '@/services/api/generated';
import { shareServerFile } from '@/store/requests';
import { listExportRanges } from '@/utils/exportRanges';

const KINDS = [
  { value: 'sales', icon: 'file-text' },
  { value: 'attendance', icon: 'check-square' },
  { value: 'clients', icon: 'users' },
] as const;

export default function ExportsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useFormatters().getToday();
  const ranges = listExportRanges(today);
  const [kind, setKind] = useState<ExportKind>('sales');
  const [range, setRange] = useState<{ name?: string; from: string; to: string }>(ranges[0]);
  const { from, to } = range;
  const hasRange = kind !== 'clients';

  const shareExport = () =>
    dispatch(
      shareServerFile({
        url: `/exports/${kind}`,
        params: hasRange ? { from, to } : undefined,
        name: `${t(`insights.exports.kinds.${kind}.title`)} ${hasRange ? `${from} ${to}` : today}.csv`,
        mimeType: 'text/csv',
      }),
    );

  return (
    <Screen
      header={<ScreenHeader title={t('insights.exports.title')} />}
      footer={
        <WriteButton
          icon="share"
          label={t('insights.exports.share')}
          hint={t('insights.exports.hint')}
          onPress={shareExport}
        />
      }
    >
      <ScrollBody>
        {KINDS.map(({ value, icon }) => (
          <ChoiceCard
            key={value}
            title={t(`insights.exports.kinds.${value}.title`)}
            subtitle={t(`insights.exports.kinds.${value}.hint`)}
            leading={<IconTile icon={icon} />}
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
        {hasRange && (
          <>
            <SectionTitle title={t('insights.exports.period')} />
            <View role="radiogroup" className="flex-row flex-wrap gap-2">
              {ranges.map((preset) => (
                <Chip
                  key={preset.name}
                  label={t(`insights.exports.ranges.${preset.name}`)}
                  isSelected={preset.name === range.name}
                  onPress={() => setRange(preset)}
                />
              ))}
            </View>
            <View className="flex-row flex-wrap gap-3">
              <DateTimeField
                className="grow basis-[150px]"
                mode="date"
                label={t('insights.exports.from')}
                value={from}
                maximumDay={to}
                onChange={(day) => setRange({ from: day, to })}
              />
              <DateTimeField
                className="grow basis-[150px]"
                mode="date"
                label={t('insights.exports.to')}
                value={to}
                minimumDay={from}
                onChange={(day) => setRange({ from, to: day })}
              />
            </View>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
