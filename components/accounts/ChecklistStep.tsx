import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

type Props = {
  title: string;
  stepNumber: number;
  isDone: boolean;
  isNext: boolean;
  onPress: () => void;
};

export function ChecklistStep({ title, stepNumber, isDone, isNext, onPress }: Props) {
  const { t } = useTranslation();
  const openBackground = isNext ? 'bg-brand' : 'bg-divider';
  return (
    <Pressable
      role="button"
      aria-label={isDone ? t('accounts.checklist.stepDone', { step: title }) : title}
      onPress={() => onPress()}
      className="min-h-[44px] flex-row items-center gap-3 active:opacity-60"
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${isDone ? 'bg-successTint' : openBackground}`}
      >
        {isDone ? (
          <Icon name="check" size={15} color="success" />
        ) : (
          <AppText variant="caption" weight="semibold" color={isNext ? 'onBrand' : 'text'}>
            {stepNumber}
          </AppText>
        )}
      </View>
      <AppText
        weight={isNext ? 'semibold' : 'regular'}
        color={isDone ? 'textMuted' : 'text'}
        className="flex-1"
      >
        {title}
      </AppText>
      {!isDone && <Icon name="chevron-right" color="textMuted" />}
    </Pressable>
  );
}
