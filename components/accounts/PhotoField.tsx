import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/components/form/WriteButton';
import { Avatar } from '@/components/ui/Avatar';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { sendRequest, uploadFile } from '@/store/requests';

const MAX_PHOTO_MEGABYTES = 10;

type PhotoOwner = { kind: 'profile' } | { kind: 'studio' | 'category'; id: string };

function getPhotoRoute(owner: PhotoOwner): string {
  if (owner.kind === 'profile') return '/me/photo';
  return `/${owner.kind === 'studio' ? 'studios' : 'categories'}/${owner.id}/photo`;
}

type Props = { owner: PhotoOwner; name: string; photoUrl: string | null };

/** Saves each change at once, apart from the form around it. */
export function PhotoField({ owner, name, photoUrl }: Props) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const url = getPhotoRoute(owner);

  async function choosePhoto() {
    const file = await files.pickPhoto();
    if (!file) return;
    if (file.content.size > MAX_PHOTO_MEGABYTES * 1024 * 1024) {
      showToast(t('accounts.photo.tooLarge', { megabytes: MAX_PHOTO_MEGABYTES }), 'danger');
      return;
    }
    await dispatch(uploadFile({ url, method: 'PUT', file }));
    showToast(t('accounts.photo.saved'));
  }

  async function removePhoto() {
    await dispatch(sendRequest({ url, method: 'DELETE' }));
    showToast(t('accounts.photo.removed'));
  }

  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={name} photoUrl={photoUrl} size={80} />
      <View className="flex-1 items-start gap-1">
        <WriteButton
          variant="secondary"
          size="small"
          icon="camera"
          label={t(photoUrl ? 'accounts.photo.change' : 'accounts.photo.add')}
          onPress={choosePhoto}
        />
        {photoUrl ? (
          <WriteButton
            variant="link"
            size="small"
            label={t('accounts.photo.remove')}
            onPress={removePhoto}
          />
        ) : null}
      </View>
    </View>
  );
}
