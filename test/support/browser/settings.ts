import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Exports from Settings, and returns the file's content without its `exportedAt`. */
export async function exportUserData(page: Page) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export/).click(),
  ]);
  const { exportedAt, ...content } = JSON.parse(await readFile(await download.path(), 'utf8'));
  return content;
}
