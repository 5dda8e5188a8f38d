import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './contract';

export const files: Files = {
  async pick() {
    // Any type: file providers label CSV and vCard in too many ways to list.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: copy.size,
      read: () => copy.bytes().finally(() => copy.delete()),
    };
  },

  async share({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so it stays until the next one.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
