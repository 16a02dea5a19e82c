import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { ClosureList } from '@/components/planning/ClosureList';
import { ClosurePreview } from '@/components/planning/ClosurePreview';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useToast } from '@/hooks/useToast';
import { useCreateClosureMutation, usePreviewClosureQuery } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { parseDayParameter } from '@/services/planning/calendar';

export default function CloseStudioScreen() {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const rules = useFieldRules();
  const confirm = useConfirm();
  const showToast = useToast();
  const linkedDay = parseDayParameter(useLocalSearchParams<{ day?: string }>().day, today);
  const initialDay = linkedDay > today ? linkedDay : today;
  const [days, setDays] = useState({ firstDay: initialDay, lastDay: initialDay });
  const form = useForm({ defaultValues: { reason: '' } });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const preview = usePreviewClosureQuery(days);
  const [createClosure] = useCreateClosureMutation();

  const [submit] = useFormSubmit(form, async ({ reason }) => {
    const { classCount, clientCount } = await preview.refetch().unwrap();
    const isConfirmed =
      classCount === 0 ||
      (await confirm({
        title: t('planning.closure.confirmTitle', { count: classCount }),
        message:
          clientCount > 0
            ? t('planning.cancel.refunds', { count: clientCount })
            : t('planning.cancel.nobodyBooked'),
        confirmLabel: t('planning.closure.title'),
        cancelLabel: t('planning.closure.stayOpen'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await createClosure({ closureRequest: { ...days, reason } }).unwrap();
    showToast(t('planning.closure.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('planning.closure.title')} />}
      footer={<WriteButton label={t('planning.closure.submit')} onPress={submit} />}
    >
      <FormBody>
        <View className="flex-row flex-wrap gap-3">
          <DateTimeField
            mode="date"
            label={t('planning.closure.firstDay')}
            value={days.firstDay}
            minimumDay={today}
            onChange={(firstDay) =>
              setDays({ firstDay, lastDay: days.lastDay > firstDay ? days.lastDay : firstDay })
            }
            className="grow basis-[150px]"
          />
          <DateTimeField
            mode="date"
            label={t('planning.closure.lastDay')}
            value={days.lastDay}
            minimumDay={days.firstDay}
            onChange={(lastDay) => setDays({ ...days, lastDay })}
            className="grow basis-[150px]"
          />
        </View>
        <FormTextField
          form={form}
          name="reason"
          label={t('planning.closure.reason')}
          placeholder={t('planning.closure.reasonExample')}
          rules={rules.text(120, { isOptional: true })}
          returnKeyType="done"
        />
        <SectionTitle title={t('planning.closure.impact')} />
        <ClosurePreview query={preview} />
        <ClosureList />
      </FormBody>
    </Screen>
  );
}
