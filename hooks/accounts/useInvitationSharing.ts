import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type Svg from 'react-native-svg';
import { useStudio } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { useUpdateChecklistMutation } from '@/services/api/generated';

async function renderPng(svg: Svg) {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** The ways to pass the join code on. Each completes that step of the first-run checklist. */
export function useInvitationSharing() {
  const { t } = useTranslation();
  const { id: studioId, name, joinCode, joinUrl } = useStudio();
  const { files } = useAdapters();
  const showToast = useToast();
  const [updateChecklist] = useUpdateChecklistMutation();

  // Not unwrapped: sharing works offline, and the first client to join completes the step too.
  function markCodeShared() {
    void updateChecklist({ studioId, updateChecklistRequest: { isJoinCodeShared: true } });
  }

  return {
    async copyText(text: string) {
      await setStringAsync(text);
      showToast(t('accounts.share.copied'));
      markCodeShared();
    },
    async shareMessage() {
      const message = t('accounts.share.message', { name, url: joinUrl, code: joinCode });
      const { action } = await Share.share({ message });
      if (action === Share.sharedAction) markCodeShared();
    },
    async shareQrCode(svg: Svg) {
      const bytes = await renderPng(svg);
      await files.shareFile({ name: `rondo-${joinCode}.png`, mimeType: 'image/png', bytes });
      markCodeShared();
    },
  };
}
