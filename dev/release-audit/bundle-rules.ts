import { getOwnModules, getTokens } from './module-analysis';
import type { Bundle } from './release.types';

export const MAX_BYTECODE_BYTES = 6_000_000;

const DEVELOPMENT_PATH = /^(test\/|dev\/(?!sample\/))/;

const STAND_IN_REFERENCE =
  /localhost|127\.0\.0\.1|10\.0\.2\.2|\[::1]|stand[-_]?in(?!g)|test.?login/i;

const HEALTH_CLIENT_DIRECTORY = 'src/services/health/google/';

const HEALTH_SERVICE_ORIGINS = new Set([
  'https://accounts.google.com',
  'https://health.googleapis.com',
  'https://oauth2.googleapis.com',
  // The prefix of scope names. It receives no request.
  'https://www.googleapis.com',
]);

const ORIGIN = /\b(?:https?|wss?):\/\/[^\s/?#]*/gi;

/** The globals of React Native, and the transfer functions of the two file system packages. */
const NETWORK_APIS = new Set([
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'sendBeacon',
  'createDownloadTask',
  'createUploadTask',
  'downloadFile',
  'downloadFileAsync',
  'uploadFiles',
]);

export function findDevelopmentModules(bundle: Bundle): string[] {
  return bundle.modules
    .filter(({ path }) => DEVELOPMENT_PATH.test(path))
    .map(({ path }) => `${path} is bundled`);
}

export function findStandInReferences(bundle: Bundle): string[] {
  return getOwnModules(bundle).flatMap((module) =>
    Object.values(getTokens(module))
      .flat()
      .filter((token) => STAND_IN_REFERENCE.test(token))
      .map((token) => `${module.path} contains "${token}"`),
  );
}

export function findForeignOrigins(bundle: Bundle): string[] {
  return getOwnModules(bundle).flatMap((module) =>
    getTokens(module)
      .strings.flatMap((text) => text.match(ORIGIN) ?? [])
      .filter((origin) => !HEALTH_SERVICE_ORIGINS.has(origin))
      .map((origin) => `${module.path} names ${origin}`),
  );
}

export function findNetworkCallsOutsideClient(bundle: Bundle): string[] {
  return getOwnModules(bundle)
    .filter(({ path }) => !path.startsWith(HEALTH_CLIENT_DIRECTORY))
    .flatMap((module) =>
      getTokens(module)
        .identifiers.filter((name) => NETWORK_APIS.has(name))
        .map((name) => `${module.path} uses ${name}`),
    );
}

/** iOS has no manifest setting for backups, so the exclusion is a call in the bundle. */
export function findMissingBackupExclusion(bundle: Bundle): string[] {
  if (bundle.platform !== 'ios') return [];
  const hasExclusion = getOwnModules(bundle).some((module) =>
    getTokens(module).identifiers.includes('NSURLIsExcludedFromBackupKey'),
  );
  return hasExclusion ? [] : ['no module of the ios bundle sets NSURLIsExcludedFromBackupKey'];
}

export function findOversizedBytecode({ platform, bytecodeBytes }: Bundle): string[] {
  return bytecodeBytes > MAX_BYTECODE_BYTES
    ? [`${platform} bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`]
    : [];
}
