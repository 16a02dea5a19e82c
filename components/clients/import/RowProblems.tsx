import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { ImportPreviewResponse } from '@/services/api/generated';

const INITIAL_PROBLEM_COUNT = 5;
const PROBLEMS_PER_TAP = 25;

export function RowProblems({ preview }: { preview: ImportPreviewResponse }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  return (
    <>
      <Notice
        tone="warning"
        title={t('clients.import.review.problems', { count: preview.invalidRowCount })}
        message={t('clients.import.review.problemsMessage')}
      />
      <RowGroup>
        {preview.errors.slice(0, visibleCount).map((error) => (
          <ListRow
            key={error.rowNumber}
            icon="alert-triangle"
            tone="warning"
            title={[t('clients.import.review.row', { number: error.rowNumber }), error.name]
              .filter(Boolean)
              .join(' · ')}
            subtitle={t(`clients.import.problems.${error.code}`, {
              value: error.value,
              otherRow: error.otherRowNumber,
            })}
          />
        ))}
      </RowGroup>
      {preview.errors.length > visibleCount && (
        <Button
          variant="link"
          size="small"
          label={t('clients.import.review.showMoreProblems')}
          onPress={() => setVisibleCount(visibleCount + PROBLEMS_PER_TAP)}
        />
      )}
    </>
  );
}
