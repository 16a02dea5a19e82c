import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import type { DeletionPreviewResponse } from '@/services/api/generated';

const COUNTED_EFFECTS = [
  { name: 'futureEventCount', icon: 'calendar' },
  { name: 'futureBookingCount', icon: 'x-circle' },
  { name: 'subscriptionCount', icon: 'refresh-cw' },
  { name: 'unusedCreditCount', icon: 'layers' },
  { name: 'paymentMethodCount', icon: 'credit-card' },
  { name: 'clientCount', icon: 'users' },
] as const;

function Effect({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={18} color="danger" />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

type Props = { preview: DeletionPreviewResponse; isCoach: boolean };

export function DeletionEffects({ preview, isCoach }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { owedCents, pendingPaymentCents } = preview;
  const owedKey = isCoach ? 'accounts.deletion.coachIsOwed' : 'accounts.deletion.clientOwes';
  return (
    <>
      <Card className="gap-3">
        {COUNTED_EFFECTS.filter(({ name }) => preview[name] > 0).map(({ name, icon }) => (
          <Effect
            key={name}
            icon={icon}
            text={t(`accounts.deletion.${name}`, { count: preview[name] })}
          />
        ))}
        <Effect icon="log-out" text={t('accounts.deletion.allDevices')} />
      </Card>
      {pendingPaymentCents > 0 && (
        <Notice
          tone="warning"
          message={t('accounts.deletion.pending', { amount: formatMoney(pendingPaymentCents) })}
        />
      )}
      {owedCents > 0 && (
        <Notice tone="warning" message={t(owedKey, { amount: formatMoney(owedCents) })} />
      )}
    </>
  );
}
