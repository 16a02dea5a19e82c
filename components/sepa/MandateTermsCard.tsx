import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { MandateOfferResponse, MandateResponse } from '@/services/api/generated';

export function MandateTermsCard({ terms }: { terms: MandateOfferResponse | MandateResponse }) {
  const { t } = useTranslation();
  return (
    <Card
      className="gap-2"
      footer={
        <View accessible className="flex-1">
          <AppText variant="label">{terms.creditorName}</AppText>
          <AppText variant="caption">{terms.creditorAddress}</AppText>
          <AppText variant="caption">
            {t('sepa.fields.identifier')} {terms.creditorIdentifier}
          </AppText>
        </View>
      }
    >
      <AppText role="heading" variant="label">
        {t('sepa.mandate.title')}
      </AppText>
      {terms.text.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} variant="caption" color="textMuted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
