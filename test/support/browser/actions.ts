import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getHeading, getRadio, getSyncChip, getTextbox } from './locators';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function toggleCheckboxes(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

/** Waits on Overview until no sync job is left. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(getSyncChip(page)).toContainText('Synced');
}

/** Goes from Welcome through the disclaimer to the step that asks for birth year and sex. */
export async function acceptDisclaimer(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Next');
  await getHeading(page, 'About you').waitFor();
}

/** Chooses mood 4 and energy 3 in the open check-in editor. */
export async function chooseRatings(page: Page): Promise<void> {
  await getRadio(page, 'Mood 4').click();
  await getRadio(page, 'Energy 3').click();
}

/** Fills and saves the open birth year editor. */
export async function saveBirthYear(page: Page, birthYear: string): Promise<void> {
  await getTextbox(page, 'Birth year').fill(birthYear);
  await pressButton(page, 'Save');
}

/** Presses `button`, and returns the file that the share sheet's stand-in downloads. */
export async function downloadFile(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}

/** Exports from Settings, and returns the file's content without its `exportedAt`. */
export async function exportUserData(page: Page) {
  await openTab(page, 'Settings');
  const file = await downloadFile(getButton(page, /^Export/));
  const { exportedAt, ...content } = JSON.parse(file.toString());
  return content;
}
