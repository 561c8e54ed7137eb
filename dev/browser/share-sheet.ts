import type { ShareSheet } from '@/services/device/device.types';
import { readBlob } from './file-service';

/** Downloads the shared file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
