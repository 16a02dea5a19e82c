import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { IconTile } from '@/components/ui/IconTile';
import type { DateQuestion, ImportDraft } from '@/hooks/clients/useClientImport';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateOrder } from '@/services/api/generated';
import { ImportHeader } from './ImportHeader';

type Props = {
  draft: ImportDraft;
  question: DateQuestion;
  onBack: () => void;
  onNext: (draft: ImportDraft) => Promise<void>;
};

export function DateOrderStep({ draft, question, onBack, onNext }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const title = t('clients.import.dates.title', { example: question.example });
  const readings = [
    { order: 'day_first', day: question.dayFirst },
    { order: 'month_first', day: question.monthFirst },
  ] as const;

  return (
    <Screen
      header={<ImportHeader step={2} title={title} onBack={onBack} />}
      footer={
        <WriteButton
          label={t('common.actions.next')}
          isDisabled={!dateOrder}
          hint={dateOrder ? undefined : t('clients.import.dates.needsAnswer')}
          onPress={() => onNext({ ...draft, options: { ...draft.options, dateOrder } })}
        />
      }
    >
      <FormBody>
        <AppText color="textMuted">{t('clients.import.dates.message')}</AppText>
        <View role="radiogroup" className="gap-3">
          {readings.map(({ order, day }) => (
            <ChoiceCard
              key={order}
              leading={<IconTile icon="calendar" />}
              title={formatDate(day, 'long')}
              subtitle={t(`clients.import.dates.${order}`)}
              isSelected={order === dateOrder}
              onPress={() => setDateOrder(order)}
            />
          ))}
        </View>
      </FormBody>
    </Screen>
  );
}
