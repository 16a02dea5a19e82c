import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSaveClass } from '@/hooks/planning/useSaveClass';
import { useAccount } from '@/hooks/useAccount';
import { useFieldRules } from '@/hooks/useFieldRules';
import type {
  CategoryResponse,
  EventResponse,
  EventSeriesResponse,
} from '@/services/api/generated';
import { getIsoWeekday, getOwnWeekday, type ClassFormValues } from '@/services/planning/classForm';
import { CategoryField } from './CategoryField';
import { RepeatFields } from './RepeatFields';
import { StartFields } from './StartFields';

const OPTIONAL = { isOptional: true };

type Props = {
  title: string;
  /** Read once: a later change on the server does not overwrite what the coach is typing. */
  initialValues: ClassFormValues;
  categories: CategoryResponse[];
  /** Undefined for a new class. */
  event?: EventResponse;
  series?: EventSeriesResponse;
};

export function ClassForm({ title, categories, event, series, ...props }: Props) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const rules = useFieldRules();
  const [initialValues] = useState(props.initialValues);
  const form = useForm({ defaultValues: initialValues });
  const { field: scope } = useController({ control: form.control, name: 'scope' });
  const { field: repeat } = useController({ control: form.control, name: 'repeat' });
  const day = useWatch({ control: form.control, name: 'day' });
  const [submit] = useSaveClass(form, initialValues, event, series);
  const editsFollowing = series && scope.value === 'following';
  // False when the series changes its days after this class, so its rule does not describe it.
  const matchesRule = series?.weekdays.includes(getIsoWeekday(series.occurrenceDate));

  const scopeControl = series && (
    <SegmentedControl
      options={[
        { value: 'single', label: t('planning.scope.single') },
        { value: 'following', label: t('planning.scope.following') },
      ]}
      value={scope.value}
      onChange={scope.onChange}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title}>{scopeControl}</ScreenHeader>}
      footer={
        <WriteButton
          label={t(event ? 'common.actions.save' : 'planning.editor.create')}
          onPress={submit}
        />
      }
    >
      <FormBody>
        {editsFollowing && <Notice icon="repeat" message={t('planning.editor.followingNotice')} />}
        <CategoryField form={form} categories={categories} />
        <FormTextField
          form={form}
          name="title"
          label={t('planning.editor.title')}
          rules={rules.text()}
          selectTextOnFocus
          returnKeyType="done"
        />
        <StartFields form={form} event={event} />
        <View className="flex-row gap-3">
          <FormTextField
            form={form}
            name="durationMin"
            nextField="capacity"
            label={t('planning.editor.duration')}
            rules={rules.integer(5, 1440)}
            keyboardType="number-pad"
            selectTextOnFocus
            className="flex-1"
          />
          <FormTextField
            form={form}
            name="capacity"
            label={t('planning.editor.capacity')}
            rules={rules.integer(1, 200)}
            keyboardType="number-pad"
            selectTextOnFocus
            className="flex-1"
          />
        </View>
        {(!series || (editsFollowing && matchesRule)) && (
          <RepeatFields
            value={repeat.value}
            day={day}
            ownWeekday={getOwnWeekday(day, initialValues.day, series)}
            canSwitchOff={!series}
            onChange={repeat.onChange}
          />
        )}
        {editsFollowing && !matchesRule && <Notice message={t('planning.repeat.changesLater')} />}
        <FormTextField
          form={form}
          name="location"
          nextField="instructorName"
          label={t('planning.editor.location')}
          placeholder={t('planning.editor.locationExample')}
          rules={rules.text(120, OPTIONAL)}
        />
        <FormTextField
          form={form}
          name="instructorName"
          nextField="cutoffHours"
          label={t('planning.editor.instructor')}
          placeholder={user.name}
          hint={t('planning.editor.instructorHint')}
          rules={rules.text(60, OPTIONAL)}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="cutoffHours"
          nextField="description"
          label={t('planning.editor.cutoff')}
          hint={t('planning.editor.cutoffHint')}
          rules={rules.integer(0, 168)}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          form={form}
          name="description"
          label={t('planning.editor.description')}
          placeholder={t('planning.editor.descriptionExample')}
          rules={rules.text(2000, OPTIONAL)}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
