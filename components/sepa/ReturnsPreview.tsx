import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { AppText } from '@/components/ui/AppText';
import { Card, GroupedRow } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { hasChanges } from '@/hooks/sepa/useReturnsImport';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type {
  MatchedReturn,
  RejectedBatch,
  ReturnsPreviewResponse,
  UnmatchedReturn,
} from '@/services/api/generated';
import { DebitRow } from './DebitRow';

type Props = { fileName: string; preview: ReturnsPreviewResponse };

export function ReturnsPreview({ fileName, preview }: Props) {
  const { t } = useTranslation();
  const rows = [
    ...buildSection(t('sepa.import.rejectedBatches'), preview.rejectedBatches, RejectedBatchRow),
    ...buildSection(t('sepa.import.newReturns'), preview.matches, MatchRow),
    ...buildSection(t('sepa.import.unmatched'), preview.unmatched, UnmatchedRow),
  ];
  return (
    <ListBody
      isGrouped
      header={<PreviewSummary fileName={fileName} preview={preview} />}
      data={rows}
      renderItem={({ item }) => item}
    />
  );
}

/** A title and its rows, flat, so that one virtualised list holds every section. */
function buildSection<Entry>(
  title: string,
  entries: Entry[],
  Row: (props: { entry: Entry }) => ReactElement,
): ReactElement[] {
  return entries.map((entry, index) => {
    const isLast = index === entries.length - 1;
    return (
      <View key={`${title}-${index}`} className={`gap-3 ${isLast ? 'pb-3' : ''}`}>
        {index === 0 && <SectionTitle title={title} />}
        <GroupedRow isFirst={index === 0} isLast={isLast}>
          <Row entry={entry} />
        </GroupedRow>
      </View>
    );
  });
}

function PreviewSummary({ fileName, preview }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <Card className="gap-2">
        <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <DetailRow label={t('sepa.import.newReturns')} value={String(preview.matches.length)} />
        <DetailRow
          label={t('sepa.import.alreadyRecorded')}
          value={String(preview.alreadyRecordedCount)}
        />
        <DetailRow label={t('sepa.import.unmatched')} value={String(preview.unmatched.length)} />
        {preview.creditedCents > 0 && (
          <DetailRow label={t('sepa.import.credited')} value={formatMoney(preview.creditedCents)} />
        )}
      </Card>
      {!hasChanges(preview) && preview.unmatched.length === 0 && (
        <Notice tone="success" icon="check-circle" message={t('sepa.import.nothingNew')} />
      )}
    </>
  );
}

function RowNote({ text }: { text: string }) {
  return (
    <View className="mx-4 mb-3 rounded-field bg-background px-3 py-2">
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

function MatchRow({ entry: { debit, reason } }: { entry: MatchedReturn }) {
  const { t } = useTranslation();
  const { describeReason } = useSepaTexts();
  return (
    <>
      <DebitRow debit={debit} reason={describeReason(reason.code)} />
      <RowNote text={t(`sepa.actions.${reason.action}`)} />
    </>
  );
}

function RejectedBatchRow({ entry }: { entry: RejectedBatch }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <ListRow
      icon="x-circle"
      tone="warning"
      title={`${formatMoney(entry.totalCents)} · ${formatDate(entry.collectionDate)}`}
      subtitle={t('sepa.batch.releaseDetail')}
    />
  );
}

function UnmatchedRow({ entry }: { entry: UnmatchedReturn }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { describeReason } = useSepaTexts();
  const details = [
    entry.bookingDate && formatDate(entry.bookingDate, 'short'),
    entry.code && describeReason(entry.code),
    entry.reference,
  ].filter(Boolean);
  return (
    <>
      <ListRow
        icon="help-circle"
        tone="warning"
        title={entry.debtorName ?? t('sepa.import.unnamedEntry')}
        subtitle={details.join(' · ')}
        trailing={
          entry.amountCents !== null && (
            <AppText variant="label">{formatMoney(entry.amountCents)}</AppText>
          )
        }
      />
      <RowNote text={t(`sepa.causes.${entry.cause}`)} />
    </>
  );
}
