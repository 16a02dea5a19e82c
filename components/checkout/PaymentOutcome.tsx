import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getPurchaseState } from '@/components/shop/purchaseState';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { tones } from '@/components/ui/tones';
import { usePaymentTexts } from '@/hooks/shop/usePaymentTexts';
import { useColors } from '@/hooks/useColors';
import type { PurchaseResponse } from '@/services/api/generated';

const APPEARANCES = {
  paid: { icon: 'check', tone: 'success' },
  pending: { icon: 'check', tone: 'success' },
  unknown: { icon: 'clock', tone: 'warning' },
  failed: { icon: 'x', tone: 'danger' },
  owed: { icon: 'x', tone: 'danger' },
  refunded: { icon: 'corner-up-left', tone: 'neutral' },
} as const;

/** The symbol, title and explanation at the top of a payment's result. */
export function PaymentOutcome({ purchase }: { purchase: PurchaseResponse }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { describeFailure } = usePaymentTexts();
  const state = getPurchaseState(purchase);
  const { icon, tone } = APPEARANCES[state];

  useEffect(() => {
    if (tone === 'success') void notificationAsync(NotificationFeedbackType.Success);
  }, [tone]);

  const readiness =
    purchase.productType === 'subscription'
      ? t('shop.result.subscribed')
      : t('shop.result.creditsReady', { count: purchase.credits ?? 0 });
  const failure = describeFailure(purchase.failureReason);
  const { title, lines } = {
    paid: {
      title: t('shop.result.success'),
      lines: [readiness, purchase.receiptId && t('shop.result.receiptSent')],
    },
    pending: {
      title: t('shop.result.success'),
      lines: [readiness, t('shop.purchase.debitPending')],
    },
    unknown: { title: t('shop.result.unknown.title'), lines: [t('shop.result.unknown.message')] },
    failed: { title: t('shop.result.failure'), lines: [failure, t('shop.checkout.notCharged')] },
    owed: { title: t('shop.result.failure'), lines: [failure] },
    refunded: { title: t('shop.purchaseStates.refunded'), lines: [] },
  }[state];

  return (
    <View aria-live="polite" className="items-center gap-2 pb-3">
      <Animated.View key={state} entering={ZoomIn.duration(240)}>
        <View
          className="h-24 w-24 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[tones[tone].background] }}
        >
          <Icon name={icon} size={46} color={tones[tone].foreground} />
        </View>
      </Animated.View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}

export function PaymentOutcomeSkeleton() {
  return (
    <View className="grow justify-center">
      <Skeleton>
        <View className="items-center gap-3 pb-3">
          <View className="h-24 w-24 rounded-full bg-divider" />
          <SkeletonBlock className="h-6 w-1/2" />
          <SkeletonBlock className="h-3 w-3/5" />
        </View>
        <SkeletonBlock className="h-40" />
      </Skeleton>
    </View>
  );
}
