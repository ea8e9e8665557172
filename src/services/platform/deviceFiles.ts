import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileServices } from './PlatformServices';

export const deviceFiles: FileServices = {
  async pickSpreadsheet() {
    // Providers label CSV files with many different types, so the server identifies the file by its content.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset && { name: asset.name, content: new File(asset.uri) };
  },

  async share({ name, mimeType, bytes }) {
    // Android's receiver reads the file after `shareAsync` resolves, so each export deletes the previous one.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
