import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FileService, SharedFile, ShareSheet } from '@/services/device/device.types';

interface NodeFileService extends FileService {
  /** Sets the file that `pickFile` resolves to. With null, the default, it cancels. */
  setPickedPath(filePath: string | null): void;
}

/** Writes real files. The `uri` of a temporary file is its path. */
export function createNodeFileService(): NodeFileService {
  const directory = path.join(tmpdir(), `dawnline-${randomUUID()}`);
  let pickedPath: string | null = null;
  return {
    async createTemporaryFile(fileName) {
      const filePath = path.join(directory, fileName);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(filePath, '');
      return { uri: filePath, appendText: (text) => appendFile(filePath, text) };
    },
    deleteTemporaryFiles: () => rm(directory, { recursive: true, force: true }),
    async pickFile() {
      const filePath = pickedPath;
      if (filePath === null) return null;
      return {
        name: path.basename(filePath),
        sizeBytes: (await stat(filePath)).size,
        readText: async () => new TextDecoder().decode(await readFile(filePath)),
      };
    },
    setPickedPath(filePath) {
      pickedPath = filePath;
    },
  };
}

interface RecordingShareSheet extends ShareSheet {
  readonly sharedFiles: SharedFile[];
}

export function createRecordingShareSheet(): RecordingShareSheet {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
