import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileTransfer } from './services';

const BACKUP_DIRECTORY_NAME = 'backups';
// expo-document-picker copies a picked file to this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFileTransfer: FileTransfer = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, BACKUP_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter, because an Android file provider can report any MIME type for a JSON file.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    for (const directoryName of [BACKUP_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
