import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import type { ProductStatus } from '@/services/api/generated';

type Props = {
  status: ProductStatus;
  isFirstStep: boolean;
  isLastStep: boolean;
  onNext: () => unknown;
  onSave: () => unknown;
  onPublish: () => unknown;
};

export function EditorFooter({ status, isFirstStep, isLastStep, ...props }: Props) {
  const { t } = useTranslation();
  const saveLabel = t(status === 'draft' ? 'shop.editor.saveDraft' : 'common.actions.save');
  const nextLabel = t('common.actions.next');

  // A product cannot be saved without the price of the second step.
  if (isFirstStep) return <Button label={nextLabel} onPress={props.onNext} />;
  if (isLastStep && status === 'published') {
    return <WriteButton label={saveLabel} onPress={props.onSave} />;
  }
  return (
    <View className="flex-row gap-2">
      <WriteButton
        className="flex-auto"
        variant="secondary"
        label={saveLabel}
        onPress={props.onSave}
      />
      {isLastStep ? (
        <WriteButton
          className="flex-auto"
          variant="primary"
          label={t('shop.catalogue.publish')}
          onPress={props.onPublish}
        />
      ) : (
        <Button className="flex-auto" label={nextLabel} onPress={props.onNext} />
      )}
    </View>
  );
}
