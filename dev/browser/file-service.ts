import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/device/device.types';

const chunksByUri = new Map<string, string[]>();

/** Reads a temporary file, or the `data:` URI of a view capture. */
export async function readBlob(uri: string): Promise<Blob> {
  const chunks = chunksByUri.get(uri);
  return chunks ? new Blob(chunks) : (await fetch(uri)).blob();
}

/** Keeps temporary files in memory. */
export const browserFileService: FileService = {
  async createTemporaryFile(fileName) {
    const uri = `memory:${fileName}`;
    const chunks: string[] = [];
    chunksByUri.set(uri, chunks);
    return {
      uri,
      async appendText(text) {
        chunks.push(text);
      },
    };
  },

  deleteTemporaryFiles: async () => chunksByUri.clear(),

  async pickFile() {
    const result = await getDocumentAsync({ type: 'application/json', base64: false });
    const file = result.assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
