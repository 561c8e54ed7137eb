import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { listLinkedPackages } from './linked-packages';
import type { AndroidProject } from './release.types';

type RulesSection = { exclude?: { $: { domain: string; path: string } }[] };
type ExtractionRules = { 'data-extraction-rules'?: Record<string, RulesSection[]> };

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Merges permissions as Gradle does: `tools:node="remove"` in the app overrides every request. */
async function readPermissions(appPath: string, libraryPaths: string[]): Promise<string[]> {
  const readEntries = async (manifestPath: string) =>
    (await readAndroidManifestAsync(manifestPath)).manifest['uses-permission'] ?? [];
  const libraryEntries = await Promise.all(libraryPaths.map(readEntries));
  const permissions = new Set(libraryEntries.flat().map((entry) => entry.$['android:name']));
  for (const { $: attributes } of await readEntries(appPath)) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}

async function readExtractionRules(
  mainDirectory: string,
  resourceName: string | undefined,
): Promise<ExtractionRules> {
  if (resourceName === undefined) return {};
  const rulesPath = path.join(mainDirectory, 'res', `${resourceName.replace('@', '')}.xml`);
  return (await XML.readXMLAsync({ path: rulesPath })) as ExtractionRules;
}

function getExcludedDomains(rules: ExtractionRules, sectionName: string): string[] {
  const exclusions = rules['data-extraction-rules']?.[sectionName]?.[0]?.exclude ?? [];
  return exclusions.filter((entry) => entry.$.path === '.').map((entry) => entry.$.domain);
}

export async function readAndroidProject(projectDirectory: string): Promise<AndroidProject> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const attributes = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath)).$;
  const rules = await readExtractionRules(mainDirectory, attributes['android:dataExtractionRules']);
  const linkedPackages = await listLinkedPackages('android');
  const libraryManifestPaths = linkedPackages
    .map(({ directory }) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((libraryPath) => existsSync(libraryPath));
  return {
    linkedPackages: linkedPackages.map(({ name }) => name),
    permissions: await readPermissions(manifestPath, libraryManifestPaths),
    applicationAttributes: attributes,
    excludedDomains: {
      'cloud-backup': getExcludedDomains(rules, 'cloud-backup'),
      'device-transfer': getExcludedDomains(rules, 'device-transfer'),
    },
  };
}
