import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from './types';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeFileAccess: FileAccess = {
  async pickDocument() {
    // Banks and mail apps label CSV and XML files inconsistently, so no type is filtered out.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },

  async pickPhoto() {
    // Editing makes iOS return a JPEG in place of HEIC.
    const result = await launchImageLibraryAsync({ allowsEditing: true, quality: 0.9 });
    const asset = result.assets?.[0];
    return asset ? { name: asset.fileName ?? 'photo.jpg', content: new File(asset.uri) } : null;
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
