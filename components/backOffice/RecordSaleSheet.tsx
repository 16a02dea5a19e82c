import { router } from 'expo-router';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { WriteButton } from '@/components/form/WriteButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useStudio } from '@/hooks/useAccount';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import {
  useListProductsQuery,
  useRecordSaleMutation,
  type ProductResponse,
} from '@/services/api/generated';
import { parsePriceCents } from '@/utils/prices';
import { OfflinePaymentFields, type OfflinePayment } from './OfflinePaymentFields';

type Props = { clientId: string; isOpen: boolean; onClose: () => void };

export function RecordSaleSheet({ clientId, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const query = useListProductsQuery({ studioId: useStudio().id });
  return (
    <Sheet
      title={t('backOffice.sale.title')}
      subtitle={t('backOffice.sale.subtitle')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <QueryState query={query} skeleton={<RowsSkeleton count={3} />} isInline>
        {({ items }) => {
          const products = items.filter(
            ({ status, type }) => status === 'published' && type !== 'subscription',
          );
          return products[0] ? (
            <SaleForm
              clientId={clientId}
              products={products}
              firstProduct={products[0]}
              onSaved={onClose}
            />
          ) : (
            <>
              <Notice message={t('backOffice.sale.noProducts')} />
              <Button
                label={t('backOffice.sale.newProduct')}
                onPress={() => {
                  onClose();
                  router.push('/product-editor');
                }}
              />
            </>
          );
        }}
      </QueryState>
    </Sheet>
  );
}

type SaleFormProps = {
  clientId: string;
  products: ProductResponse[];
  firstProduct: ProductResponse;
  onSaved: () => void;
};

function SaleForm({ clientId, products, firstProduct, onSaved }: SaleFormProps) {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const rules = useFieldRules();
  const showToast = useToast();
  const sendWithKey = useIdempotencyKey();
  const [recordSale] = useRecordSaleMutation();
  const form = useForm<OfflinePayment & { productId: string; amount: string }>({
    defaultValues: {
      productId: firstProduct.id,
      amount: formatAmount(firstProduct.priceCents),
      paymentKind: 'cash',
      reason: '',
    },
  });
  const [submit] = useFormSubmit(form, async ({ amount, ...fields }) => {
    const deskSaleRequest = { ...fields, amountCents: parsePriceCents(amount) ?? 0 };
    await sendWithKey(fields.productId, (key) =>
      recordSale({ clientId, deskSaleRequest, 'Idempotency-Key': key }).unwrap(),
    );
    showToast(t('backOffice.sale.done'));
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <Controller
        control={form.control}
        name="productId"
        render={({ field }) => (
          <SelectField
            label={t('backOffice.sale.product')}
            options={products.map(({ id, name, priceCents }) => ({
              value: id,
              label: `${name} · ${formatPrice(priceCents)}`,
            }))}
            value={field.value}
            onChange={(productId) => {
              field.onChange(productId);
              const product = products.find(({ id }) => id === productId) ?? firstProduct;
              form.setValue('amount', formatAmount(product.priceCents), { shouldValidate: true });
            }}
          />
        )}
      />
      <FormTextField
        form={form}
        name="amount"
        label={t('backOffice.sale.amount')}
        prefix="€"
        inputMode="decimal"
        rules={rules.price()}
      />
      <OfflinePaymentFields />
      <WriteButton label={t('backOffice.sale.confirm')} onPress={submit} />
    </FormProvider>
  );
}
