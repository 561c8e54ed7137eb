import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readAndroidProject } from './android-project';
import { auditRelease } from './audit';
import { MAX_BYTECODE_BYTES } from './bundle-rules';
import { exportBundles } from './export-bundles';
import { readIosProject } from './ios-project';
import { prebuildCopy } from './prebuild';
import type { Release } from './release.types';

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

async function buildRelease(): Promise<Release> {
  const directory = await mkdtemp(path.join(tmpdir(), 'dawnline-release-'));
  try {
    await prebuildCopy(directory);
    return {
      android: await readAndroidProject(directory),
      ios: await readIosProject(directory),
      bundles: await exportBundles(path.join(directory, 'dist')),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function runAudit(): Promise<void> {
  console.log('Generating the native projects and the release bundles...');
  const release = await buildRelease();
  for (const { platform, bytecodeBytes, modules } of release.bundles) {
    const size = `${formatMegabytes(bytecodeBytes)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}`;
    console.log(`${platform}: ${size}, ${modules.length} modules`);
  }
  for (const { title, violations } of auditRelease(release)) {
    console.log(`${violations.length === 0 ? 'pass' : 'FAIL'}  ${title}`);
    for (const violation of violations) console.log(`      ${violation}`);
    if (violations.length > 0) process.exitCode = 1;
  }
}

void runAudit();
