import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '@dev/node/expo-cli';
import type { Bundle, Platform } from './release.types';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const ENTRY_PATH = 'index.ts';

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}

async function readBundle(platform: Platform, outputDirectory: string): Promise<Bundle> {
  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bytecodePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources, sourcesContent } = await readJson<SourceMap>(`${bytecodePath}.map`);
  const modules = sources.map((source, index) => ({
    path: source.replace(/^\//, ''),
    source: sourcesContent[index] ?? '',
  }));
  // Every source rule would pass on a map with other paths or without contents.
  if (!modules.some((module) => module.path === ENTRY_PATH && module.source !== '')) {
    throw new Error(`The ${platform} source map does not contain the source of ${ENTRY_PATH}.`);
  }
  return { platform, bytecodeBytes: (await stat(bytecodePath)).size, modules };
}

/** Compiles the release entry to Hermes bytecode, and lists its modules from the source maps. */
export async function exportBundles(outputDirectory: string): Promise<Bundle[]> {
  const platforms = ['ios', 'android'] as const;
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArgs, '--output-dir', outputDirectory, '--source-maps']);
  return Promise.all(platforms.map((platform) => readBundle(platform, outputDirectory)));
}
