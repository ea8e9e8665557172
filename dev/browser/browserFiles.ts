import { getDocumentAsync } from 'expo-document-picker';
import type { FileServices } from '@/services/platform/PlatformServices';

export const browserFiles: FileServices = {
  async pickSpreadsheet() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { name: file.name, content: file };
  },

  async share({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
