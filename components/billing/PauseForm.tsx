import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/form/DateTimeField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useToast } from '@/hooks/useToast';
import { isApiError, isOutcomeUnknown } from '@/services/api/errors';
import {
  usePauseSubscriptionMutation,
  usePreviewPauseQuery,
  type SubscriptionDetailResponse,
} from '@/services/api/generated';
import { getErrorMessage } from '@/translation/errorMessages';
import { addDays, countDaysBetween } from '@/utils/days';
import { goBack } from '@/utils/navigation';
import { PauseChanges } from './PauseChanges';
import { ReasonField } from './ReasonField';

/** One week, from tomorrow or from the end of the last planned pause. */
function suggestRange({ pauses, today }: SubscriptionDetailResponse) {
  const previousDay = pauses.at(-1)?.lastDay ?? today;
  return { firstDay: addDays(previousDay, 1), lastDay: addDays(previousDay, 7) };
}

type Props = { subscription: SubscriptionDetailResponse; header: ReactNode };

export function PauseForm({ subscription, header }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isCoach = useAccount().user.role === 'coach';
  const [range, setRange] = useState(() => suggestRange(subscription));
  const [reason, setReason] = useState('');
  const allowLeaving = useDiscardPrompt(reason !== '');
  const subscriptionId = subscription.id;
  const [pauseSubscription, { isSuccess }] = usePauseSubscriptionMutation();
  // Once saved, the same range would be refused as an overlap.
  const previewQuery = usePreviewPauseQuery({ subscriptionId, ...range }, { skip: isSuccess });
  const { error } = previewQuery;
  const refusal = isApiError(error) && !isOutcomeUnknown(error) ? error : undefined;

  function moveFirstDay(firstDay: string) {
    const dayCount = Math.max(countDaysBetween(range.firstDay, range.lastDay), 0);
    const lastDay = firstDay > range.lastDay ? addDays(firstDay, dayCount) : range.lastDay;
    setRange({ firstDay, lastDay });
  }

  async function submitPause() {
    await pauseSubscription({ subscriptionId, pauseRequest: { ...range, reason } }).unwrap();
    showToast(t('billing.pause.done'));
    allowLeaving();
    goBack();
  }

  const footer = (
    <WriteButton
      label={t('billing.pause.confirm')}
      hint={refusal && t('billing.pause.fixDates')}
      isDisabled={Boolean(refusal) || !previewQuery.currentData}
      onPress={submitPause}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <FormBody>
        <AppText color="textMuted">{t('billing.pause.intro', { name: subscription.name })}</AppText>
        <View className="flex-row flex-wrap gap-3">
          <DateTimeField
            className="min-w-[150px] flex-1"
            mode="date"
            label={t('billing.pause.firstDay')}
            value={range.firstDay}
            minimumDay={subscription.today}
            error={refusal?.fields?.firstDay && getErrorMessage(refusal)}
            onChange={moveFirstDay}
          />
          <DateTimeField
            className="min-w-[150px] flex-1"
            mode="date"
            label={t('billing.pause.lastDay')}
            value={range.lastDay}
            minimumDay={range.firstDay}
            error={refusal?.fields?.lastDay && getErrorMessage(refusal)}
            onChange={(lastDay) => setRange({ ...range, lastDay })}
          />
        </View>
        {isCoach && <ReasonField value={reason} onChange={setReason} />}
        {refusal && !refusal.fields && <Notice tone="danger" message={getErrorMessage(refusal)} />}
        {!refusal && (
          <View className="gap-3">
            <SectionTitle title={t('billing.pause.changes')} />
            <QueryState isInline query={previewQuery} skeleton={<RowsSkeleton count={2} />}>
              {(preview) => <PauseChanges subscription={subscription} preview={preview} />}
            </QueryState>
          </View>
        )}
      </FormBody>
    </Screen>
  );
}
