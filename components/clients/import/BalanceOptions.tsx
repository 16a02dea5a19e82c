import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ImportOptionsRequest, ImportPreviewResponse } from '@/services/api/generated';

const VALIDITY_OPTIONS = [
  { months: 3, days: 91 },
  { months: 6, days: 182 },
  { months: 12, days: 365 },
  { months: 24, days: 730 },
];

type Props = {
  options: ImportOptionsRequest;
  preview: ImportPreviewResponse;
  onChange: (changes: Partial<ImportOptionsRequest>) => void;
};

/** The choices and notices about balances. Each appears only when the file calls for it. */
export function BalanceOptions({ options, preview, onChange }: Props) {
  const { t } = useTranslation();
  const { creditHolderCount, defaultValidityCount, skippedBalanceCount, expiredBalanceCount } =
    preview;
  return (
    <>
      {creditHolderCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('clients.import.review.addOnTop')}
            subtitle={t('clients.import.review.creditHolders', { count: creditHolderCount })}
            value={options.addToExistingCredits ?? false}
            onChange={(addToExistingCredits) => onChange({ addToExistingCredits })}
          />
        </RowGroup>
      )}
      {defaultValidityCount > 0 && (
        <FieldFrame
          label={t('clients.import.review.defaultValidity', { count: defaultValidityCount })}
        >
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            {VALIDITY_OPTIONS.map(({ months, days }) => (
              <Chip
                key={days}
                label={t('clients.import.review.months', { count: months })}
                isSelected={days === preview.defaultValidityDays}
                onPress={() => onChange({ defaultValidityDays: days })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {skippedBalanceCount > 0 && (
        <Notice message={t('clients.import.review.skipped', { count: skippedBalanceCount })} />
      )}
      {expiredBalanceCount > 0 && (
        <Notice message={t('clients.import.review.expired', { count: expiredBalanceCount })} />
      )}
    </>
  );
}
