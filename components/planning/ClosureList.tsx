import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStudio } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import {
  useDeleteClosureMutation,
  useListClosuresQuery,
  type ClosureResponse,
} from '@/services/api/generated';

export function ClosureList() {
  const { t } = useTranslation();
  const closures = useListClosuresQuery({ studioId: useStudio().id }).data?.items;
  if (!closures?.length) return null;
  return (
    <>
      <SectionTitle title={t('planning.closure.planned')} />
      <RowGroup>
        {closures.map((closure) => (
          <ClosureRow key={closure.id} closure={closure} />
        ))}
      </RowGroup>
    </>
  );
}

function ClosureRow({ closure }: { closure: ClosureResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteClosure] = useDeleteClosureMutation();
  const days = [...new Set([closure.firstDay, closure.lastDay])];

  async function reopenStudio() {
    const isConfirmed = await confirm({
      title: t('planning.closure.reopenTitle'),
      message: t('planning.closure.reopenMessage'),
      confirmLabel: t('planning.closure.reopen'),
    });
    if (!isConfirmed) return;
    await deleteClosure({ closureId: closure.id }).unwrap();
    showToast(t('planning.closure.reopened'));
  }

  return (
    <ListRow
      title={days.map((day) => formatDate(day, 'short')).join(' – ')}
      subtitle={closure.reason}
      control={
        <WriteButton
          variant="secondary"
          size="small"
          label={t('planning.closure.reopen')}
          onPress={reopenStudio}
        />
      }
    />
  );
}
