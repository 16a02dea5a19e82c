import type { UseFormReturn } from 'react-hook-form';
import type { ProductOffer } from '@/hooks/shop/useProductTexts';
import type {
  BillingPeriod,
  CategoryResponse,
  ProductResponse,
  ProductType,
} from '@/services/api/generated';
import { parsePriceCents } from '@/utils/prices';

export type ProductFields = {
  type: ProductType;
  name: string;
  description: string;
  /** In euros, as typed. */
  price: string;
  credits: string;
  validityDays: string;
  billingPeriod: BillingPeriod;
  isUnlimited: boolean;
  creditsPerPeriod: number;
  categoryIds: string[];
  minCommitmentPeriods: number;
  /** 0 means no limit. */
  weeklyBookingLimit: number;
  cancelNoticeDays: number;
  allowsClientPause: boolean;
  /** Null until the coach decides. Until then only a free product is limited. */
  oncePerClient: boolean | null;
};

export type ProductForm = UseFormReturn<ProductFields>;

export const NEW_PRODUCT_FIELDS: ProductFields = {
  type: 'pack',
  name: '',
  description: '',
  price: '',
  credits: '10',
  validityDays: '90',
  billingPeriod: 'month',
  isUnlimited: true,
  creditsPerPeriod: 8,
  categoryIds: [],
  minCommitmentPeriods: 0,
  weeklyBookingLimit: 0,
  cancelNoticeDays: 0,
  allowsClientPause: false,
  oncePerClient: null,
};

export function toProductFields(
  product: ProductResponse,
  formatAmount: (cents: number) => string,
): ProductFields {
  const isLimitDecided = product.oncePerClient || product.priceCents === 0;
  return {
    type: product.type,
    name: product.name,
    description: product.description,
    price: formatAmount(product.priceCents),
    credits: String(product.credits ?? NEW_PRODUCT_FIELDS.credits),
    validityDays: String(product.validityDays ?? NEW_PRODUCT_FIELDS.validityDays),
    billingPeriod: product.billingPeriod ?? NEW_PRODUCT_FIELDS.billingPeriod,
    isUnlimited: product.credits === null,
    creditsPerPeriod: product.credits ?? NEW_PRODUCT_FIELDS.creditsPerPeriod,
    categoryIds: product.categoryIds,
    minCommitmentPeriods: product.minCommitmentPeriods,
    weeklyBookingLimit: product.weeklyBookingLimit ?? 0,
    cancelNoticeDays: product.cancelNoticeDays,
    allowsClientPause: product.allowsClientPause,
    oncePerClient: isLimitDecided ? product.oncePerClient : null,
  };
}

function getTermsOfType(fields: ProductFields) {
  if (fields.type === 'subscription') {
    return {
      credits: fields.isUnlimited ? null : fields.creditsPerPeriod,
      validityDays: null,
      billingPeriod: fields.billingPeriod,
      minCommitmentPeriods: fields.minCommitmentPeriods,
      weeklyBookingLimit: fields.weeklyBookingLimit || null,
      cancelNoticeDays: fields.cancelNoticeDays,
      allowsClientPause: fields.allowsClientPause,
    };
  }
  return {
    credits: fields.type === 'single' ? 1 : Number(fields.credits) || 1,
    validityDays: Number(fields.validityDays) || null,
    billingPeriod: null,
    minCommitmentPeriods: 0,
    weeklyBookingLimit: null,
    cancelNoticeDays: 0,
    allowsClientPause: false,
  };
}

/** Tolerates unfinished text, since the preview calls it on every keystroke. */
export function toProductRequest(fields: ProductFields) {
  const priceCents = parsePriceCents(fields.price) ?? 0;
  return {
    type: fields.type,
    name: fields.name.trim(),
    description: fields.description.trim(),
    priceCents,
    categoryIds: fields.categoryIds,
    oncePerClient: fields.oncePerClient ?? priceCents === 0,
    ...getTermsOfType(fields),
  };
}

export function toProductOffer(
  fields: ProductFields,
  categories: CategoryResponse[],
): ProductOffer {
  return {
    ...toProductRequest(fields),
    categories: categories.filter(({ id }) => fields.categoryIds.includes(id)),
  };
}

/** The `value` and `onChange` of a control that is not a text field. */
export function bindField<Name extends keyof ProductFields>(
  form: ProductForm,
  fields: ProductFields,
  name: Name,
) {
  return {
    value: fields[name],
    onChange: (value: ProductFields[Name]) =>
      form.setValue<keyof ProductFields>(name, value, { shouldDirty: true }),
  };
}
