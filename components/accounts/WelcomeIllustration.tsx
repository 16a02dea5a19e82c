import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CreditMeter } from '@/components/ui/CreditMeter';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { cardShadow, categoryColors } from '@/constants/theme';

const CARD = 'rounded-card bg-surface p-3.5';

/** Two tilted cards that show what the app does. */
export function WelcomeIllustration() {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <View
        className={`${CARD} flex-row items-center gap-2.5`}
        style={[cardShadow, { transform: [{ rotate: '-3deg' }] }]}
      >
        <View>
          <AppText variant="subheading">18:30</AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.minutes', { count: 60 })}
          </AppText>
        </View>
        <View className="h-10 w-1 rounded-full" style={{ backgroundColor: categoryColors[0] }} />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={1}>
            Vinyasa
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {t('accounts.welcome.sampleSpots')}
          </AppText>
        </View>
        <StatusBadge tone="success" icon="check" label={t('accounts.welcome.sampleBooked')} />
      </View>
      <View
        className={`${CARD} ml-9 mt-2 gap-2`}
        style={[cardShadow, { transform: [{ rotate: '2deg' }] }]}
      >
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="subheading" className="shrink">
            {t('accounts.welcome.samplePack')}
          </AppText>
          <AppText variant="label">{t('accounts.welcome.sampleCredits')}</AppText>
        </View>
        <CreditMeter left={7} total={10} />
      </View>
    </View>
  );
}
