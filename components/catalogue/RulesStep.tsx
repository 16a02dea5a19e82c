import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProductTexts, type ProductOffer } from '@/hooks/shop/useProductTexts';
import { bindField, type ProductFields, type ProductForm } from './productForm';

const NOTICE_DAY_CHOICES = [0, 1, 2, 3, 5, 7, 10, 14, 21, 30, 45, 60, 90];

type Props = { form: ProductForm; fields: ProductFields; offer: ProductOffer };

export function RulesStep({ form, fields, offer }: Props) {
  const { t } = useTranslation();
  const isSubscription = fields.type === 'subscription';
  return (
    <>
      {isSubscription && <SubscriptionRules form={form} fields={fields} offer={offer} />}
      <RowGroup>
        {isSubscription && (
          <SwitchRow
            {...bindField(form, fields, 'allowsClientPause')}
            title={t('shop.editor.allowsPause')}
            subtitle={t('shop.editor.allowsPauseHint')}
          />
        )}
        <SwitchRow
          {...bindField(form, fields, 'oncePerClient')}
          value={offer.oncePerClient}
          title={t('shop.terms.oncePerClient')}
          subtitle={t('shop.editor.oncePerClientHint')}
        />
      </RowGroup>
    </>
  );
}

function SubscriptionRules({ form, fields, offer }: Props) {
  const { t } = useTranslation();
  const { commitmentLength } = useProductTexts(offer);
  const weeklyLimit = fields.weeklyBookingLimit;
  const noticeDays = [...new Set([...NOTICE_DAY_CHOICES, fields.cancelNoticeDays])].sort(
    (first, second) => first - second,
  );
  return (
    <>
      <RowGroup>
        <Stepper
          {...bindField(form, fields, 'minCommitmentPeriods')}
          title={t('shop.checkout.commitment')}
          subtitle={commitmentLength}
          min={0}
          max={52}
        />
        <Stepper
          {...bindField(form, fields, 'weeklyBookingLimit')}
          title={t('shop.editor.weeklyLimit')}
          subtitle={
            weeklyLimit > 0
              ? t('shop.product.credits.week', { count: weeklyLimit })
              : t('shop.editor.noLimit')
          }
          min={0}
          max={50}
        />
      </RowGroup>
      <SelectField
        {...bindField(form, fields, 'cancelNoticeDays')}
        label={t('shop.checkout.notice')}
        hint={t('shop.editor.noticeHint')}
        options={noticeDays.map((count) => ({
          value: count,
          label: count > 0 ? t('shop.product.duration.day', { count }) : t('shop.product.none'),
        }))}
      />
    </>
  );
}
