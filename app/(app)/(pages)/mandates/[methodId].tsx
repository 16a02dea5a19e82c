import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MandateTermsCard } from '@/components/sepa/MandateTermsCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetMandateQuery } from '@/services/api/generated';

export default function MandateScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { methodId } = useLocalSearchParams<{ methodId: string }>();
  const query = useGetMandateQuery({ methodId });

  return (
    <Screen header={<ScreenHeader title={t('sepa.mandate.shortTitle')} />}>
      <QueryState query={query}>
        {(mandate) => (
          <ScrollBody>
            <Card className="gap-2">
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <AppText variant="heading">{mandate.maskedIban}</AppText>
                <StatusBadge
                  label={t(mandate.isActive ? 'sepa.mandate.active' : 'sepa.mandate.ended')}
                  tone={mandate.isActive ? 'success' : 'neutral'}
                />
              </View>
              <DetailRow label={t('sepa.fields.holderName')} value={mandate.holderName} />
              <DetailRow label={t('sepa.debit.reference')} value={mandate.reference} />
              <DetailRow
                label={t('sepa.mandate.acceptedOn')}
                value={formatDate(mandate.acceptedAt, 'long')}
              />
            </Card>
            <MandateTermsCard terms={mandate} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
