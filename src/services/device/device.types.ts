import type { SqlDriver } from '@/db/driver.types';
import type { Instant } from '@/domain/dates';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Instant;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface DatabaseOpener {
  /** Opens the user's database file, in a directory that cloud backups exclude. */
  openPersistent(): Promise<SqlDriver>;
  /** Opens a new, empty in-memory database. */
  openInMemory(): Promise<SqlDriver>;
}

/** Encrypted storage that the background task can read while the device is locked. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Synchronous storage for small settings. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  clearAll(): void;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Binds the task body. The entry module calls it at module scope, so it runs without any UI. */
  defineTask(task: () => Promise<void>): void;
  /** Registers or unregisters the periodic task with the operating system. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface LocaleSettings {
  /** 0 for Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesPounds: boolean;
}

export interface TemporaryFile {
  readonly uri: string;
  appendText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, without a leading byte-order mark. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Creates an empty file in the app's temporary directory. */
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
  /** Deletes every export, share image and picked copy. */
  deleteTemporaryFiles(): Promise<void>;
  /** Opens the system file picker. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  /** A `TemporaryFile` URI or a view capture URI. */
  uri: string;
  fileName: string;
  mimeType: 'application/json' | 'image/png';
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
}

export type AuthorizationResponse =
  | { outcome: 'granted'; code: string; codeVerifier: string }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; errorCode: string };

/** The browser half of the OAuth authorization code flow with PKCE. */
export interface SignInBrowser {
  requestCode(request: AuthorizationRequest): Promise<AuthorizationResponse>;
}

/** Everything that the app needs from the operating system. */
export interface DeviceServices {
  clock: Clock;
  databases: DatabaseOpener;
  secrets: SecretStore;
  keyValues: KeyValueStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  background: BackgroundScheduler;
  locale: LocaleSettings;
  files: FileService;
  shareSheet: ShareSheet;
  signInBrowser: SignInBrowser;
  appVersion: string;
  createUuid(): string;
}
