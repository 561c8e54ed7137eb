/** The globals through which browser tests, or a developer in the console, control the preview. */
export interface PreviewGlobals {
  /** Overrides `EXPO_PUBLIC_STAND_IN_URL`. Set it before the bundle loads. */
  dawnlineStandInUrl?: string;
  /** Runs the background task, as the operating system would. Rejects while it is unregistered. */
  dawnlineRunBackgroundTask?: () => Promise<void>;
}

export const previewGlobals = globalThis as PreviewGlobals;
