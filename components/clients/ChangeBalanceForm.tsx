import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useConfirmDiscard } from '@/hooks/useDiscardPrompt';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import {
  useAdjustCreditsMutation,
  useExtendValidityMutation,
  type EntitlementResponse,
} from '@/services/api/generated';
import { addDays } from '@/utils/days';
import {
  CreditCountField,
  MAX_CREDITS,
  ReasonField,
  useCreditChangeForm,
  ValidUntilField,
} from './CreditChangeFields';

const DEFAULT_EXTENSION_DAYS = 30;

type ChangeMode = 'add' | 'remove' | 'extend';

export function listChangeModes(balance: EntitlementResponse, today: string): ChangeMode[] {
  const modes: ChangeMode[] = [];
  if (balance.creditsLeft !== null && balance.validUntil >= today) {
    modes.push('add');
    if (balance.creditsLeft > 0) modes.push('remove');
  }
  if (balance.subscriptionId === null) modes.push('extend');
  return modes;
}

type Props = { balance: EntitlementResponse; onDone: () => void; onOpenDetail: () => void };

export function ChangeBalanceForm({ balance, onDone, onOpenDetail }: Props) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const sendWithKey = useIdempotencyKey();
  const [adjustCredits] = useAdjustCreditsMutation();
  const [extendValidity] = useExtendValidityMutation();

  const today = getToday();
  const modes = listChangeModes(balance, today);
  const [mode, setMode] = useState(modes[0] ?? 'extend');
  const [credits, setCredits] = useState(1);
  const lastValidDay = balance.validUntil < today ? addDays(today, -1) : balance.validUntil;
  const form = useCreditChangeForm(addDays(lastValidDay, DEFAULT_EXTENSION_DAYS));
  const creditsLeft = balance.creditsLeft ?? 0;
  const sign = mode === 'remove' ? -1 : 1;

  const [submit, isSubmitting] = useFormSubmit(form, async ({ validUntil, reason }) => {
    if (mode === 'extend') {
      await sendWithKey(validUntil, (key) =>
        extendValidity({
          entitlementId: balance.id,
          'Idempotency-Key': key,
          validityExtensionRequest: { validUntil, reason },
        }).unwrap(),
      );
      showToast(t('clients.balances.extended', { date: formatDate(validUntil, 'long') }));
    } else {
      await sendWithKey(`${mode}:${credits}`, (key) =>
        adjustCredits({
          entitlementId: balance.id,
          'Idempotency-Key': key,
          creditAdjustmentRequest: { creditsDelta: sign * credits, reason },
        }).unwrap(),
      );
      showToast(t('clients.balances.changed'));
    }
    onDone();
  });

  function selectMode(nextMode: ChangeMode) {
    setMode(nextMode);
    setCredits(1);
  }

  async function openDetail() {
    if (form.getValues('reason') === '' || (await confirmDiscard())) onOpenDetail();
  }

  return (
    <>
      {modes.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {modes.map((option) => (
            <Chip
              key={option}
              label={t(`clients.balances.modes.${option}`)}
              isSelected={option === mode}
              onPress={() => selectMode(option)}
            />
          ))}
        </View>
      )}
      {mode === 'extend' ? (
        <ValidUntilField form={form} minimumDay={addDays(lastValidDay, 1)} />
      ) : (
        <CreditCountField
          value={credits}
          onChange={setCredits}
          max={mode === 'remove' ? Math.min(creditsLeft, MAX_CREDITS) : MAX_CREDITS}
          subtitle={t('clients.balances.result', { credits: creditsLeft + sign * credits })}
        />
      )}
      <ReasonField form={form} onSubmit={submit} />
      <WriteButton
        label={t(`clients.balances.submit.${mode}`)}
        onPress={submit}
        isBusy={isSubmitting}
      />
      <Button
        variant="link"
        size="small"
        label={t('clients.balances.details')}
        onPress={openDetail}
      />
    </>
  );
}
