import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile } from '@/components/ui/StatTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ImportDraft } from '@/hooks/clients/useClientImport';
import { useWriteAction } from '@/hooks/useWriteAction';
import type {
  ApplyImportRequest,
  ImportOptionsRequest,
  ImportPreviewResponse,
} from '@/services/api/generated';
import { BalanceOptions } from './BalanceOptions';
import { ImportHeader } from './ImportHeader';
import { ImportProgress } from './ImportProgress';
import { PreviewRow } from './PreviewRow';
import { RowProblems } from './RowProblems';

type Props = {
  draft: ImportDraft;
  preview: ImportPreviewResponse;
  onBack: () => void;
  onChooseFile: () => Promise<void>;
  onChangeDraft: (draft: ImportDraft) => Promise<void>;
  onApply: (importId: string, request: ApplyImportRequest) => Promise<void>;
};

export function ReviewStep({ draft, preview, ...props }: Props) {
  const { t } = useTranslation();
  const [sendInvitations, setSendInvitations] = useState(true);
  const { invalidRowCount, invitationCount } = preview;
  const hasChanges = preview.newClientCount + preview.balanceCount + invitationCount > 0;
  const skipInvalidRows = invalidRowCount > 0;
  const [applyImport, isApplying] = useWriteAction(() =>
    props.onApply(draft.upload.id, { ...draft.options, sendInvitations, skipInvalidRows }),
  );
  const [changeOptions, isPreviewing] = useWriteAction((changes: Partial<ImportOptionsRequest>) =>
    props.onChangeDraft({ ...draft, options: { ...draft.options, ...changes } }),
  );

  if (isApplying) {
    return (
      <Screen header={<ScreenHeader title={t('clients.import.title')} />}>
        <ImportProgress importId={draft.upload.id} />
      </Screen>
    );
  }

  const footer = hasChanges ? (
    <WriteButton
      label={t('clients.import.review.submit', {
        count: preview.newClientCount + preview.existingClientCount,
      })}
      hint={skipInvalidRows ? t('clients.import.review.skipHint', { count: invalidRowCount }) : ''}
      isBusy={isPreviewing}
      onPress={applyImport}
    />
  ) : (
    <WriteButton
      label={t('clients.import.review.otherFile')}
      hint={t('clients.import.review.nothingNew')}
      onPress={props.onChooseFile}
    />
  );

  return (
    <Screen
      header={
        <ImportHeader step={3} title={t('clients.import.review.title')} onBack={props.onBack} />
      }
      footer={footer}
    >
      <ScrollBody>
        <View className="flex-row gap-2.5">
          <CountTile count={preview.newClientCount} label={t('clients.import.review.new')} />
          <CountTile
            count={preview.existingClientCount}
            label={t('clients.import.review.existing')}
          />
          <CountTile count={preview.creditCount} label={t('clients.import.review.credits')} />
        </View>
        {invitationCount > 0 && (
          <RowGroup>
            <SwitchRow
              title={t('clients.import.review.invite', { count: invitationCount })}
              subtitle={t('clients.form.inviteHint')}
              value={sendInvitations}
              onChange={setSendInvitations}
            />
          </RowGroup>
        )}
        <BalanceOptions options={draft.options} preview={preview} onChange={changeOptions} />
        {skipInvalidRows && <RowProblems preview={preview} />}
        {preview.rows.length > 0 && (
          <>
            <SectionTitle title={t('clients.import.review.firstRows')} />
            <RowGroup>
              {preview.rows.map((row) => (
                <PreviewRow key={row.rowNumber} row={row} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function CountTile({ count, label }: { count: number; label: string }) {
  return <StatTile isCentered value={String(count)} label={label} />;
}
