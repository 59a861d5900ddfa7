import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services/dependencies';

const EXPORT_DIRECTORY_NAME = 'export';

export const shareSheet: FileSharer = {
  async writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    return file.uri;
  },

  shareCsvFile: (uri) => shareAsync(uri, { UTI: 'public.comma-separated-values-text' }),

  async deleteTemporaryFiles() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
