import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

type Step = { title: string; detail: string; isDone?: boolean };

/** Numbered steps on a vertical line. A done step has a tick in place of its number. */
export function StepsCard({ steps, footer }: { steps: Step[]; footer?: ReactNode }) {
  return (
    <Card footer={footer}>
      {steps.map(({ title, detail, isDone }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} accessible className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`h-7 w-7 items-center justify-center rounded-full ${isDone ? 'bg-successTint' : 'bg-brandTint'}`}
              >
                {isDone ? (
                  <Icon name="check" size={16} color="success" />
                ) : (
                  <AppText variant="label" color="brandText" maxFontSizeMultiplier={1}>
                    {index + 1}
                  </AppText>
                )}
              </View>
              {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-divider" />}
            </View>
            <View className={`flex-1 pt-1 ${isLast ? '' : 'pb-4'}`}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
