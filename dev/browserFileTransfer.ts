import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '../src/services/services';

function downloadFile(fileName: string, text: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

/** Downloads in place of the share sheet. */
export const browserFileTransfer: FileTransfer = {
  shareText: async (text) => downloadFile('floodlit.txt', text, 'text/plain'),
  shareJsonFile: async (fileName, text) => downloadFile(fileName, text, 'application/json'),

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },

  // A browser keeps no copy of a downloaded or picked file.
  deleteCachedFiles: async () => undefined,
};
