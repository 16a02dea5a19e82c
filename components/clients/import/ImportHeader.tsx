import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StepProgress } from '@/components/ui/StepProgress';

const STEP_COUNT = 3;

type Props = { step: number; title: string; onBack?: () => void };

export function ImportHeader({ step, title, onBack }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('clients.import.title')} onBack={onBack}>
      <StepProgress step={step} total={STEP_COUNT} title={title} />
    </ScreenHeader>
  );
}
