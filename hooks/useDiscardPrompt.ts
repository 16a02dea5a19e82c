import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before the user leaves unsaved edits. Call the returned function after saving them. */
export function useDiscardPrompt(hasEdits: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
