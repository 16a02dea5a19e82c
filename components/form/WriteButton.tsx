import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useWriteAction';

/** A button that changes server data: disabled offline, and showing a failure as a toast. */
export function WriteButton({ onPress, ...props }: ButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [runAction] = useWriteAction(onPress);
  const showsOfflineHint = isOffline && props.size !== 'small' && !props.variant;
  return (
    <Button
      {...props}
      onPress={runAction}
      isDisabled={props.isDisabled || isOffline}
      hint={showsOfflineHint ? t('common.offline.hint') : props.hint}
    />
  );
}
