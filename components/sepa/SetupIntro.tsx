import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { StepsCard } from './StepsCard';

const STEP_NAMES = ['ask', 'enter', 'upload'] as const;

export function SetupIntro() {
  const { t } = useTranslation();
  const steps = STEP_NAMES.map((name) => ({
    title: t(`sepa.intro.${name}`),
    detail: t(`sepa.intro.${name}Detail`),
  }));
  return (
    <ScrollBody>
      <EmptyState icon="repeat" title={t('sepa.intro.title')} message={t('sepa.intro.message')} />
      <StepsCard steps={steps} />
    </ScrollBody>
  );
}
