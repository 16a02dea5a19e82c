import { ColumnsStep } from '@/components/clients/import/ColumnsStep';
import { DateOrderStep } from '@/components/clients/import/DateOrderStep';
import { FileStep } from '@/components/clients/import/FileStep';
import { ResultStep } from '@/components/clients/import/ResultStep';
import { ReviewStep } from '@/components/clients/import/ReviewStep';
import { useClientImport } from '@/hooks/clients/useClientImport';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';

export default function ImportClientsScreen() {
  const { step, chooseFile, previewDraft, applyImport, goToPreviousStep } = useClientImport();
  useDiscardPrompt('draft' in step);

  switch (step.name) {
    case 'file':
      return <FileStep onChooseFile={chooseFile} />;
    case 'columns':
      return <ColumnsStep draft={step.draft} onBack={goToPreviousStep} onNext={previewDraft} />;
    case 'dates':
      return (
        <DateOrderStep
          draft={step.draft}
          question={step.question}
          onBack={goToPreviousStep}
          onNext={previewDraft}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={step.draft}
          preview={step.preview}
          onBack={goToPreviousStep}
          onChooseFile={chooseFile}
          onChangeDraft={previewDraft}
          onApply={applyImport}
        />
      );
    case 'result':
      return <ResultStep result={step.result} />;
  }
}
