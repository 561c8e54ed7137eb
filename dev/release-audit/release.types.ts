export type Platform = 'ios' | 'android';

export interface BundledModule {
  /** Relative to the project root. */
  path: string;
  source: string;
}

export interface Bundle {
  platform: Platform;
  bytecodeBytes: number;
  modules: BundledModule[];
}

export interface AndroidProject {
  linkedPackages: string[];
  /** Requested by the app or a linked package, less those that the app's manifest removes. */
  permissions: string[];
  /** The attributes of the manifest's `<application>` element. */
  applicationAttributes: Record<string, string | undefined>;
  /** The storage domains that each section of the data extraction rules excludes entirely. */
  excludedDomains: Record<'cloud-backup' | 'device-transfer', string[]>;
}

export interface IosProject {
  linkedPackages: string[];
  infoPlist: { NSAppTransportSecurity?: Record<string, unknown> };
  entitlements: Record<string, unknown>;
  privacyManifest: {
    NSPrivacyTracking?: boolean;
    NSPrivacyTrackingDomains?: unknown[];
    NSPrivacyCollectedDataTypes?: unknown[];
  };
}

export interface Release {
  bundles: Bundle[];
  android: AndroidProject;
  ios: IosProject;
}
