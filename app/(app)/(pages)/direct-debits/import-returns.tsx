import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ReturnsPreview } from '@/components/sepa/ReturnsPreview';
import { StepsCard } from '@/components/sepa/StepsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasChanges, useReturnsImport } from '@/hooks/sepa/useReturnsImport';
import { useToast } from '@/hooks/useToast';
import type { ReturnsPreviewResponse } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export default function ImportReturnsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { chosenFile, chooseFile, applyPreview } = useReturnsImport();

  async function applyAndLeave(preview: ReturnsPreviewResponse) {
    await applyPreview(preview);
    showToast(t('sepa.import.applied'));
    goBack();
  }

  function renderFooter() {
    const preview = chosenFile?.preview;
    if (!preview || !hasChanges(preview)) {
      const label = t(chosenFile ? 'sepa.import.chooseAnother' : 'sepa.import.choose');
      return <WriteButton icon="upload" label={label} onPress={chooseFile} />;
    }
    const count = preview.matches.length;
    return (
      <WriteButton
        label={count > 0 ? t('sepa.import.apply', { count }) : t('sepa.import.applyRejection')}
        hint={count > 0 ? t('sepa.import.applyHint') : undefined}
        onPress={() => applyAndLeave(preview)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('sepa.import.title')} />} footer={renderFooter()}>
      {chosenFile?.preview ? (
        <ReturnsPreview fileName={chosenFile.name} preview={chosenFile.preview} />
      ) : (
        <ScrollBody>
          {chosenFile?.errorMessage ? (
            <Notice tone="danger" title={chosenFile.name} message={chosenFile.errorMessage} />
          ) : (
            <EmptyState icon="corner-down-left" title={t('sepa.import.introTitle')} />
          )}
          <StepsCard
            steps={[
              { title: t('sepa.import.download'), detail: t('sepa.import.downloadDetail') },
              { title: t('sepa.import.check'), detail: t('sepa.import.checkDetail') },
            ]}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
