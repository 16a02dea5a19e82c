import { useTranslation } from 'react-i18next';
import { DeletionEffects } from '@/components/accounts/DeletionEffects';
import { ExportDataRow } from '@/components/accounts/ExportDataRow';
import { LinkRow } from '@/components/accounts/LinkRow';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useGetDeletionPreviewQuery } from '@/services/api/generated';
import { sendRequest } from '@/store/requests';
import { endSession } from '@/store/sessionThunks';

// Closing a large studio cancels hundreds of classes and subscriptions in one transaction.
const DELETION_TIMEOUT_MS = 120_000;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user, studio } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const query = useGetDeletionPreviewQuery();
  const isCoach = user.role === 'coach';
  const consequence = t(`accounts.deletion.${user.role}Intro`, { studio: studio?.name });

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t('accounts.deletion.confirmTitle'),
      message: consequence,
      confirmLabel: t('accounts.deletion.confirm'),
      cancelLabel: t('accounts.deletion.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(sendRequest({ url: '/me', method: 'DELETE', timeout: DELETION_TIMEOUT_MS }));
    showToast(t('accounts.deletion.done'));
    await dispatch(endSession());
  }

  return (
    <Screen
      header={<ScreenHeader title={t('accounts.deletion.title')} />}
      footer={
        query.currentData && (
          <WriteButton
            variant="danger"
            icon="trash-2"
            label={t('accounts.deletion.submit')}
            onPress={deleteAccount}
          />
        )
      }
    >
      <QueryState query={query}>
        {(preview) => (
          <ScrollBody>
            <Notice tone="danger" icon="alert-triangle" message={consequence} />
            <SectionTitle title={t('accounts.deletion.effects')} />
            <DeletionEffects preview={preview} isCoach={isCoach} />
            <SectionTitle title={t('accounts.deletion.kept')} />
            <AppText color="textMuted">{t('accounts.deletion.keptMessage')}</AppText>
            <RowGroup>
              <ExportDataRow />
              {isCoach && (
                <LinkRow href="/exports" icon="file-text" title={t('accounts.profile.exports')} />
              )}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
