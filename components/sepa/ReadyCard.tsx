import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useSepaTexts } from '@/hooks/sepa/useSepaTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReadyDebitsResponse } from '@/services/api/generated';

export function ReadyCard({ ready }: { ready: ReadyDebitsResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeCollection } = useSepaTexts();

  if (ready.collectionDate === null) {
    return (
      <RowGroup>
        <ListRow
          icon="check"
          tone="success"
          title={t('sepa.ready.none')}
          subtitle={t('sepa.ready.noneDetail')}
        />
      </RowGroup>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/direct-debits/ready')}
      className="flex-row items-center gap-3 rounded-card bg-inverse p-4 active:opacity-80"
    >
      <View className="flex-1">
        <AppText variant="caption" weight="semibold" color="onInverseAccent">
          {t('sepa.ready.title')}
        </AppText>
        <AppText variant="display" color="onInverse" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(ready.totalCents)}
        </AppText>
        <AppText color="onInverse">{describeCollection(ready.count, ready.collectionDate)}</AppText>
      </View>
      <Icon name="chevron-right" color="onInverse" />
    </Pressable>
  );
}
