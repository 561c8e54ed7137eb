import { open } from 'node:fs/promises';
import { writeExport } from '@/services/backup/export';
import type { AppRuntime } from '@/services/runtime/app-runtime';

export async function writeExportFile(runtime: AppRuntime, filePath: string): Promise<void> {
  const file = await open(filePath, 'w', 0o600);
  try {
    await writeExport(runtime, (text) => file.appendFile(text));
  } finally {
    await file.close();
  }
}
