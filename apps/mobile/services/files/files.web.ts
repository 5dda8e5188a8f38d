import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './contract';

/** Safari reads the address only once the user has allowed the download. */
const DOWNLOAD_WINDOW_MS = 60_000;

export const files: Files = {
  async pick() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_WINDOW_MS);
  },
};
