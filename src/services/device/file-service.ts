import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from './device.types';

const OUTGOING_DIRECTORY = 'outgoing';

/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKED_DIRECTORY = 'DocumentPicker';

/** Android file providers often label a JSON file as binary or as plain text. */
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

/** Returns a location in the cache that `deleteTemporaryFiles` empties. */
export function getOutgoingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const fileService: FileService = {
  async createTemporaryFile(fileName) {
    const file = getOutgoingFile(fileName);
    file.create({ overwrite: true });
    return { uri: file.uri, appendText: async (text) => file.write(text, { append: true }) };
  },

  async deleteTemporaryFiles() {
    for (const name of [OUTGOING_DIRECTORY, PICKED_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  async pickFile() {
    const result = await getDocumentAsync({ type: PICKABLE_MIME_TYPES });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: async () => (await file.text()).replace(/^\uFEFF/, ''),
    };
  },
};
