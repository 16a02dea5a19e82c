import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { ProductCard } from '@/components/shop/ProductCard';
import { ProductTerms } from '@/components/shop/ProductTerms';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StepProgress } from '@/components/ui/StepProgress';
import { useStudio } from '@/hooks/useAccount';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormatters } from '@/hooks/useFormatters';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useCreateProductMutation,
  useListCategoriesQuery,
  useUpdateProductMutation,
  type ProductResponse,
  type ProductStatus,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { parsePriceCents } from '@/utils/prices';
import { EditorFooter } from './EditorFooter';
import {
  NEW_PRODUCT_FIELDS,
  toProductFields,
  toProductOffer,
  toProductRequest,
  type ProductFields,
} from './productForm';
import { RulesStep } from './RulesStep';
import { TermsStep } from './TermsStep';
import { TypeStep } from './TypeStep';

const STEPS = ['type', 'terms', 'rules'] as const;

/** Without `product`, creates one. */
export function ProductEditor({ product }: { product?: ProductResponse }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const showToast = useToast();
  const categories = useListCategoriesQuery({ studioId: useStudio().id }).currentData?.items ?? [];
  const sendWithKey = useIdempotencyKey();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm<ProductFields>({
    values: product ? toProductFields(product, formatAmount) : NEW_PRODUCT_FIELDS,
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
  });
  const fields = useWatch({ control: form.control }) as ProductFields;
  const markSaved = useDiscardPrompt(form.formState.isDirty);
  const step = STEPS[stepIndex] ?? 'type';
  const status = product?.status ?? 'draft';
  const offer = toProductOffer(fields, categories);
  const hasPreview = step !== 'type' && parsePriceCents(fields.price) !== null;

  // Only mounted fields are validated, and each earlier step was valid when it was left.
  const validateStep = () => form.trigger(undefined, { shouldFocus: true });

  async function showNextStep() {
    if (await validateStep()) setStepIndex(stepIndex + 1);
  }

  const [saveProduct] = useWriteAction(async (newStatus: ProductStatus) => {
    if (!(await validateStep())) return;
    const request = { ...toProductRequest(fields), status: newStatus };
    if (product) {
      await updateProduct({ productId: product.id, updateProductRequest: request }).unwrap();
    } else {
      await sendWithKey(JSON.stringify(request), (key) =>
        createProduct({ 'Idempotency-Key': key, createProductRequest: request }).unwrap(),
      );
    }
    const isPlainEdit = product && newStatus === status;
    showToast(t(isPlainEdit ? 'shop.editor.saved' : `shop.catalogue.saved.${newStatus}`));
    markSaved();
    goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(product ? 'shop.editor.editTitle' : 'shop.editor.newTitle')}
          onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        >
          <StepProgress
            step={stepIndex + 1}
            total={STEPS.length}
            title={t(`shop.editor.steps.${step}`)}
          />
        </ScreenHeader>
      }
      footer={
        <EditorFooter
          status={status}
          isFirstStep={step === 'type'}
          isLastStep={step === 'rules'}
          onNext={showNextStep}
          onSave={() => saveProduct(status)}
          onPublish={() => saveProduct('published')}
        />
      }
    >
      <FormBody key={step}>
        {step === 'type' && (
          <TypeStep form={form} fields={fields} isTypeFixed={Boolean(product?.hasPurchases)} />
        )}
        {step === 'terms' && <TermsStep form={form} fields={fields} categories={categories} />}
        {step === 'rules' && <RulesStep form={form} fields={fields} offer={offer} />}
        {hasPreview && (
          <>
            <AppText variant="caption" weight="semibold" color="textMuted" className="-mb-2">
              {t('shop.editor.preview')}
            </AppText>
            <ProductCard product={offer} />
            {step === 'rules' && <ProductTerms product={offer} />}
          </>
        )}
        {step !== 'type' && product?.hasPurchases && (
          <Notice message={t('shop.editor.newBuyersOnly')} />
        )}
      </FormBody>
    </Screen>
  );
}
