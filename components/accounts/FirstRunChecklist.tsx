import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStudio } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useGetChecklistQuery, useUpdateChecklistMutation } from '@/services/api/generated';
import { ChecklistStep } from './ChecklistStep';

const STEPS = [
  { name: 'areDetailsConfirmed', path: '/studio-settings' },
  { name: 'hasCategory', path: '/categories' },
  { name: 'hasEvent', path: '/class-editor' },
  { name: 'hasProduct', path: '/product-editor' },
  { name: 'hasDirectDebit', path: '/direct-debits' },
  { name: 'isJoinCodeShared', path: '/share-studio' },
] as const;

function DismissButton({ studioId }: { studioId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [updateChecklist] = useUpdateChecklistMutation();
  const [dismissChecklist] = useWriteAction(async () => {
    const isConfirmed = await confirm({
      title: t('accounts.checklist.dismissTitle'),
      message: t('accounts.checklist.dismissMessage'),
      confirmLabel: t('accounts.checklist.dismiss'),
    });
    if (!isConfirmed) return;
    const updateChecklistRequest = { isChecklistDismissed: true };
    await updateChecklist({ studioId, updateChecklistRequest }).unwrap();
  });

  return (
    <IconButton
      icon="x"
      color="textMuted"
      label={t('accounts.checklist.dismiss')}
      isDisabled={isOffline}
      onPress={dismissChecklist}
    />
  );
}

/** Renders nothing once every step is done or the coach has hidden it. */
export function FirstRunChecklist() {
  const { t } = useTranslation();
  const studioId = useStudio().id;
  const { currentData: checklist } = useGetChecklistQuery({ studioId });
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStep = checklist && STEPS.find(({ name }) => !checklist[name]);
  if (!nextStep || checklist.isChecklistDismissed) return null;

  const doneCount = STEPS.filter(({ name }) => checklist[name]).length;
  // Once there are classes, they need the room.
  const isCollapsed = checklist.hasEvent && !isExpanded;
  return (
    <Card className="gap-2">
      <View className="-mr-3 -mt-1 flex-row items-center">
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {t('accounts.checklist.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('accounts.checklist.progress', { done: doneCount, total: STEPS.length })}
          </AppText>
        </View>
        <DismissButton studioId={studioId} />
      </View>
      <ProgressBar ratio={doneCount / STEPS.length} />
      <View className="-mb-2">
        {(isCollapsed ? [nextStep] : STEPS).map((step) => (
          <ChecklistStep
            key={step.name}
            title={t(`accounts.checklist.${step.name}`)}
            stepNumber={STEPS.indexOf(step) + 1}
            isDone={checklist[step.name]}
            isNext={step === nextStep}
            onPress={() => router.push(step.path)}
          />
        ))}
        {isCollapsed && (
          <Button
            variant="link"
            size="small"
            className="self-start"
            label={t('accounts.checklist.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}
