import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const MARKERS = {
  done: 'border-brand bg-brand',
  waiting: 'border-warning bg-warningTint',
  problem: 'border-danger bg-danger',
  closed: 'border-fieldBorder bg-fieldBorder',
  future: 'border-fieldBorder bg-surface',
};

export type Step = {
  /** Orders the steps. */
  day: string;
  title: string;
  subtitle: string;
  amount?: string;
  marker: keyof typeof MARKERS;
  onPress?: () => void;
};

export function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }) {
  const content = (
    <>
      <View className="flex-1">
        <AppText variant="label" color={step.marker === 'problem' ? 'danger' : 'text'}>
          {step.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {step.subtitle}
        </AppText>
      </View>
      {step.amount ? <AppText variant="label">{step.amount}</AppText> : null}
      <View className="-mr-1 w-4 pt-0.5">
        {step.onPress && <Icon name="chevron-right" size={16} color="textMuted" />}
      </View>
    </>
  );
  const layout = `flex-1 flex-row gap-1 ${isLast ? 'min-h-[44px]' : 'pb-3'}`;

  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-0.5 pt-[3px]">
        <View className={`h-3.5 w-3.5 rounded-full border-2 ${MARKERS[step.marker]}`} />
        {!isLast && <View className="w-0.5 flex-1 bg-divider" />}
      </View>
      {step.onPress ? (
        <Pressable role="button" onPress={step.onPress} className={`${layout} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View accessible className={layout}>
          {content}
        </View>
      )}
    </View>
  );
}
