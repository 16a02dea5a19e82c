import { usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { ConfirmContext, type Confirm, type ConfirmOptions } from '@/hooks/useConfirm';
import { AppText } from './AppText';
import { Button } from './Button';

type Question = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

export function ConfirmDialogProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question | null>(null);
  const confirm = useCallback<Confirm>((options) => {
    // On iOS the keyboard stays above a modal, and would cover its buttons.
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...options, resolve }));
  }, []);

  function answerQuestion(isConfirmed: boolean) {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  // A link or an expired session can replace the screen that asked the question.
  const pathname = usePathname();
  const cancelQuestion = useEffectEvent(() => answerQuestion(false));
  useEffect(() => () => cancelQuestion(), [pathname]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <ConfirmDialog options={question} onAnswer={answerQuestion} />}
    </ConfirmContext>
  );
}

type DialogProps = { options: ConfirmOptions; onAnswer: (isConfirmed: boolean) => void };

function ConfirmDialog({ options, onAnswer }: DialogProps) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View
        aria-modal
        onAccessibilityEscape={() => onAnswer(false)}
        className="flex-1 items-center justify-center bg-scrim px-6 py-16"
      >
        <View className="max-h-full w-full max-w-[400px] rounded-sheet border border-divider bg-surface">
          <ScrollView contentContainerClassName="gap-2.5 p-6">
            <AppText role="heading" variant="heading">
              {options.title}
            </AppText>
            {options.message ? <AppText color="textMuted">{options.message}</AppText> : null}
            <Button
              className="mt-2"
              variant={options.isDestructive ? 'danger' : 'primary'}
              label={options.confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              variant="secondary"
              label={options.cancelLabel ?? t('common.actions.cancel')}
              onPress={() => onAnswer(false)}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
