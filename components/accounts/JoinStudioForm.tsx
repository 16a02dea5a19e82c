import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Screen } from '@/components/layout/Screen';
import { FormBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useOpenStudio } from '@/hooks/accounts/useOpenStudio';
import { useStudioPreview } from '@/hooks/accounts/useStudioPreview';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { getErrorCode } from '@/services/api/errors';
import { useJoinStudioMutation } from '@/services/api/generated';
import { reloadStudios } from '@/store/sessionThunks';
import { extractJoinCode } from '@/utils/joinCodes';
import { CodeField } from './CodeField';
import { StudioPreviewCard } from './StudioPreviewCard';

export function JoinStudioForm(props: { header: ReactNode; initialCode: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openStudio = useOpenStudio();
  const { studios } = useAccount();
  const [joinStudio] = useJoinStudioMutation();
  const [joinCode, setJoinCode] = useState(props.initialCode);
  const preview = useStudioPreview(joinCode);
  const isUnknownCode = !preview.isFetching && getErrorCode(preview.error) === 'not_found';
  const studio = isUnknownCode ? undefined : preview.currentData;
  const needsCode = preview.isUninitialized || isUnknownCode;
  const isMember = studios.some(({ id }) => id === studio?.id);

  // The keyboard would cover the studio that the user is asked to confirm.
  useEffect(() => {
    if (studio) Keyboard.dismiss();
  }, [studio]);

  async function pasteCode() {
    const pastedCode = extractJoinCode(await getStringAsync());
    if (pastedCode) setJoinCode(pastedCode);
    else showToast(t('accounts.join.nothingToPaste'), 'danger');
  }

  async function joinAndOpenStudio() {
    const { studioId } = await joinStudio({ joinStudioRequest: { joinCode } }).unwrap();
    await dispatch(reloadStudios());
    showToast(t('accounts.join.done', { name: studio?.name }));
    openStudio(studioId);
  }

  return (
    <Screen
      header={props.header}
      footer={
        <WriteButton
          label={t(isMember ? 'accounts.join.open' : 'accounts.join.submit')}
          hint={t(needsCode ? 'accounts.join.needsCode' : 'accounts.join.sharingNote')}
          isDisabled={!studio}
          onPress={joinAndOpenStudio}
        />
      }
    >
      <FormBody>
        <CodeField
          label={t('accounts.join.codeLabel')}
          hint={t('accounts.join.codeHint')}
          error={isUnknownCode ? t('accounts.join.unknownCode') : undefined}
          value={joinCode}
          onChangeText={(text) => setJoinCode(extractJoinCode(text))}
          autoFocus={props.initialCode === ''}
          inputProps={{
            autoCapitalize: 'characters',
            autoComplete: 'off',
            textContentType: 'none',
          }}
        />
        {needsCode ? (
          <>
            <Button
              variant="secondary"
              size="small"
              icon="clipboard"
              className="self-start"
              label={t('accounts.join.paste')}
              onPress={pasteCode}
            />
            <EmptyState
              icon="key"
              title={t('accounts.join.emptyTitle')}
              message={t('accounts.join.emptyMessage')}
            />
          </>
        ) : (
          <QueryState isInline query={preview} skeleton={<CardsSkeleton count={1} />}>
            {(foundStudio) => (
              <StudioPreviewCard
                studio={foundStudio}
                overline={isMember ? t('accounts.join.alreadyJoined') : undefined}
              />
            )}
          </QueryState>
        )}
      </FormBody>
    </Screen>
  );
}
