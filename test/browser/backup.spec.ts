import { readFile } from 'node:fs/promises';
import { exportText, openFilledApp } from '@test/support/backup';
import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openApp, openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { exportUserData, getButton, openTab } from '@test/support/browser/settings';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';
import { createWearer, TEST_TODAY } from '@test/support/wearers';

let fileText;
let fileContent;

test.beforeAll(async () => {
  fileText = await exportText(await openFilledApp());
  const { exportedAt, appVersion, ...content } = JSON.parse(fileText);
  // The unrounded values in `inputs` differ in their last digit between Node and Chromium.
  fileContent = { ...content, scores: content.scores.map(({ inputs, ...scores }) => scores) };
});

async function pickFile(page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Restore from a file/).click(),
  ]);
  await fileChooser.setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function restoreFile(page, text) {
  await pickFile(page, text);
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

/** Polls, because rescoring continues after a restore. */
function expectExport(page, expected) {
  return expect.poll(() => exportUserData(page)).toMatchObject(expected);
}

test('export, delete all, restore from Onboarding and export give the same records', async ({
  page,
}) => {
  await openApp(page, OWN_DATA_SETTINGS);
  await openTab(page, 'Settings');
  await restoreFile(page, fileText);
  await expectExport(page, fileContent);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export/).click(),
  ]);

  await getButton(page, /^Delete all local data/).click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Get started').click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('heading', { name: 'About you' }).waitFor();
  await getButton(page, 'Next').click();
  await restoreFile(page, await readFile(await download.path(), 'utf8'));

  await expect(getButton(page, /^Sleep score: 93/)).toBeVisible();
  await expectExport(page, fileContent);
});

test('case 26: a second restore adds nothing, and a truncated file is refused', async ({
  page,
}) => {
  await openApp(page, OWN_DATA_SETTINGS);
  await openTab(page, 'Settings');
  await restoreFile(page, fileText);
  await restoreFile(page, fileText);

  await pickFile(page, fileText.slice(0, fileText.length / 2));

  await expect(page.getByRole('alertdialog')).toContainText('This file is incomplete or damaged.');
  await getButton(page, 'OK').click();
  await expectExport(page, fileContent);
});

test('a file from another account asks first, and Cancel keeps the synced history', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer());
  await openConnectedApp(page);
  await getButton(page, /^Sleep score: 85/).waitFor();
  await openTab(page, 'Settings');

  await pickFile(page, fileText);

  await expect(page.getByRole('alertdialog', { name: 'Replace the saved history?' })).toContainText(
    '40 days',
  );
  await getButton(page, 'Cancel').click({ trial: true });
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Cancel').click();
  const { sleepSessions, journalEntries } = await exportUserData(page);
  expect(sleepSessions.at(-1)).toMatchObject({ localDate: TEST_TODAY, durationMin: 400 });
  expect(journalEntries).toEqual([]);
});
