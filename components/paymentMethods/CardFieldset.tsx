import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormatters } from '@/hooks/useFormatters';
import {
  extractDigits,
  formatCardNumber,
  formatExpiry,
  isCardNumberValid,
  isCvcValid,
  isExpiryComplete,
  isExpiryPast,
  type CardFields,
} from '@/utils/cards';

type Props = { form: UseFormReturn<CardFields>; onSubmit: () => void };

export function CardFieldset({ form, onSubmit }: Props) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();

  function validateExpiry(expiry: string) {
    if (!isExpiryComplete(expiry)) return t('shop.card.expiryInvalid');
    return !isExpiryPast(expiry, getToday()) || t('shop.errors.card_expired');
  }

  return (
    <>
      <FormTextField
        form={form}
        name="number"
        label={t('shop.card.number')}
        placeholder="1234 5678 9012 3456"
        keyboardType="number-pad"
        autoComplete="cc-number"
        nextField="expiry"
        formatText={formatCardNumber}
        rules={{
          validate: (number) => isCardNumberValid(number) || t('shop.errors.card_number_invalid'),
        }}
      />
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="expiry"
          className="flex-1"
          label={t('shop.card.expiry')}
          placeholder={t('shop.card.expiryPlaceholder')}
          keyboardType="number-pad"
          autoComplete="cc-exp"
          nextField="cvc"
          formatText={formatExpiry}
          rules={{ validate: validateExpiry }}
        />
        <FormTextField
          form={form}
          name="cvc"
          className="flex-1"
          label={t('shop.card.cvc')}
          placeholder="123"
          keyboardType="number-pad"
          autoComplete="cc-csc"
          maxLength={4}
          returnKeyType="done"
          onSubmitEditing={() => onSubmit()}
          formatText={extractDigits}
          rules={{
            validate: (cvc, { number }) => isCvcValid(cvc, number) || t('shop.card.cvcInvalid'),
          }}
        />
      </View>
    </>
  );
}
