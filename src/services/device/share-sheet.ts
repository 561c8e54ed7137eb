import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from './device.types';
import { getOutgoingFile } from './file-service';

/** react-native-view-shot returns a bare path on iOS, which Expo modules refuse to read. */
const toFileUri = (pathOrUri: string) =>
  pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;

export const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mimeType }) {
    const outgoingFile = getOutgoingFile(fileName);
    // The move gives a view capture its file name, and lets `deleteTemporaryFiles` remove it.
    if (uri !== outgoingFile.uri) {
      await new File(toFileUri(uri)).move(outgoingFile, { overwrite: true });
    }
    await shareAsync(outgoingFile.uri, { mimeType });
  },
};
