import type { Page } from '@playwright/test';
import type { Settings } from '@/domain/settings';
import type { PreviewGlobals } from '@dev/browser/preview-globals';
import { LAST_STEP_SETTINGS, SAMPLE_SETTINGS } from '../settings-seeds';
import { getButton } from './locators';
import { signIn, type SignInOptions } from './sign-in';

/** In a browser, MMKV stores each entry in localStorage as `<instance id>\<key>`. */
const SETTINGS_STORAGE_KEY = 'dawnline\\settings';

interface OpenOptions {
  settings?: Partial<Settings>;
}

/** Stores `settings` and opens the app. `page.goto('/')` alone opens a fresh install. */
export async function openApp(page: Page, settings: Partial<Settings>): Promise<void> {
  // A static file on the app's origin. An init script would overwrite the settings on every reload.
  await page.goto('/metadata.json');
  await page.evaluate(([key, json]) => localStorage.setItem(key, json), [
    SETTINGS_STORAGE_KEY,
    JSON.stringify(settings),
  ] as const);
  await page.goto('/');
}

/** Opens Overview in sample mode. */
export async function openSampleApp(page: Page, { settings }: OpenOptions = {}): Promise<void> {
  await openApp(page, { ...SAMPLE_SETTINGS, ...settings });
}

/** Connects from the last step of Onboarding. The first sync may still be running on return. */
export async function openConnectedApp(
  page: Page,
  { settings, ...signInOptions }: OpenOptions & SignInOptions = {},
): Promise<void> {
  await openApp(page, { ...LAST_STEP_SETTINGS, ...settings });
  await signIn(getButton(page, 'Connect'), signInOptions);
}

/** Scales text until the next page load, as the system text size does. 2 is 200%. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${scale * 100}%; }` });
}

export async function runBackgroundTask(page: Page): Promise<void> {
  await page.evaluate(() =>
    (globalThis as unknown as Required<PreviewGlobals>).dawnlineRunBackgroundTask(),
  );
}
