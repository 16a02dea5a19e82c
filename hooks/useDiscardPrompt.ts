import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** The returned function resolves to true when the user agrees to discard unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before the user leaves unsaved edits. Call the returned function after saving them. */
export function useDiscardPrompt(hasEdits: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
