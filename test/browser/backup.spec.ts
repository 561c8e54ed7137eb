import { exportText, openFilledApp } from '@test/support/backup';
import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import {
  acceptDisclaimer,
  downloadFile,
  exportUserData,
  openTab,
  pressButton,
} from '@test/support/browser/actions';
import { openApp, openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton } from '@test/support/browser/locators';
import { TODAY } from '@test/support/dates';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';
import { createWearer } from '@test/support/wearers';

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
    pressButton(page, /^Restore from a file/),
  ]);
  await fileChooser.setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function restoreFile(page, text) {
  await pickFile(page, text);
  await pressButton(page, 'Restore');
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

async function openRestoredApp(page) {
  await openApp(page, OWN_DATA_SETTINGS);
  await openTab(page, 'Settings');
  await restoreFile(page, fileText);
}

/** Polls, because rescoring continues after a restore. */
function expectExport(page, expected) {
  return expect.poll(() => exportUserData(page)).toMatchObject(expected);
}

test('export, delete all, restore from Onboarding and export give the same records', async ({
  page,
}) => {
  await openRestoredApp(page);
  await expectExport(page, fileContent);
  const exportedFile = await downloadFile(getButton(page, /^Export/));

  await pressButton(page, /^Delete all local data/);
  await pressButton(page, 'Delete everything');
  await acceptDisclaimer(page);
  await pressButton(page, 'Next');
  await restoreFile(page, exportedFile);

  await expect(getButton(page, /^Sleep score: 93/)).toBeVisible();
  await expectExport(page, fileContent);
});

test('case 26: a second restore adds nothing, and a truncated file is refused', async ({
  page,
}) => {
  await openRestoredApp(page);
  await restoreFile(page, fileText);

  await pickFile(page, fileText.slice(0, fileText.length / 2));

  await expect(page.getByRole('alertdialog')).toContainText('This file is incomplete or damaged.');
  await pressButton(page, 'OK');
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
  await pressButton(page, 'Cancel');
  const { sleepSessions, journalEntries } = await exportUserData(page);
  expect(sleepSessions.at(-1)).toMatchObject({ localDate: TODAY, durationMin: 400 });
  expect(journalEntries).toEqual([]);
});
