import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ImportDraft } from '@/hooks/clients/useClientImport';
import type { ImportField } from '@/services/api/generated';
import { ImportHeader } from './ImportHeader';

const NO_COLUMN = -1;
const SPLIT_NAME_FIELDS: ImportField[] = ['first_name', 'last_name'];
const DETAIL_FIELDS: ImportField[] = ['email', 'phone', 'credits', 'expiry'];

type Props = {
  draft: ImportDraft;
  onBack: () => void;
  onNext: (draft: ImportDraft) => Promise<void>;
};

export function ColumnsStep({ draft: { upload, options }, onBack, onNext }: Props) {
  const { t } = useTranslation();
  const [assignments, setAssignments] = useState(options.mapping);
  const [isNameSplit, setIsNameSplit] = useState(
    options.mapping.some(({ field }) => SPLIT_NAME_FIELDS.includes(field)),
  );
  const nameFields: ImportField[] = isNameSplit ? SPLIT_NAME_FIELDS : ['name'];
  const fields = [...nameFields, ...DETAIL_FIELDS];
  const mapping = assignments.filter(({ field }) => fields.includes(field));
  const hasName = mapping.some(({ field }) => nameFields.includes(field));
  const columnOptions = [
    { value: NO_COLUMN, label: t('clients.import.columns.none') },
    ...upload.columns.map(({ index, header, samples }) => ({
      value: index,
      label:
        header || t('clients.import.columns.unnamed', { number: index + 1, sample: samples[0] }),
    })),
  ];

  function assignColumn(field: ImportField, index: number) {
    const others = assignments.filter((other) => other.field !== field && other.index !== index);
    setAssignments(index === NO_COLUMN ? others : [...others, { field, index }]);
  }

  return (
    <Screen
      header={<ImportHeader step={2} title={t('clients.import.columns.title')} onBack={onBack} />}
      footer={
        <WriteButton
          label={t('common.actions.next')}
          isDisabled={!hasName}
          hint={hasName ? undefined : t('clients.import.columns.needsName')}
          onPress={() => onNext({ upload, options: { mapping } })}
        />
      }
    >
      <FormBody>
        <RowGroup>
          <ListRow
            icon="file-text"
            title={upload.fileName}
            subtitle={t('clients.import.columns.rowCount', { count: upload.rowCount })}
          />
          <SwitchRow
            title={t('clients.import.columns.splitName')}
            value={isNameSplit}
            onChange={setIsNameSplit}
          />
        </RowGroup>
        {fields.map((field) => {
          const index = mapping.find((assignment) => assignment.field === field)?.index;
          return (
            <SelectField
              key={field}
              label={t(`clients.import.fields.${field}`)}
              hint={upload.columns.find((column) => column.index === index)?.samples.join(' · ')}
              options={columnOptions}
              value={index ?? NO_COLUMN}
              onChange={(nextIndex) => assignColumn(field, nextIndex)}
            />
          );
        })}
      </FormBody>
    </Screen>
  );
}
