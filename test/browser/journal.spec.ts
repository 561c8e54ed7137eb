import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name });
const getInput = (page, name) => page.getByRole('textbox', { name });
const getEntries = (page) => page.getByRole('button', { name: /: mood \d of 5/ });

async function openJournal(page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
}

async function openNewEntry(page) {
  await openApp(page, OWN_DATA_SETTINGS);
  await openJournal(page);
  await getButton(page, 'Add a check-in').click();
}

async function chooseRatings(page) {
  await getRadio(page, 'Mood 4').click();
  await getRadio(page, 'Energy 3').click();
}

async function typeTag(page, text) {
  await getButton(page, 'Add tag').click();
  await getInput(page, 'New tag').fill(text);
}

test('acceptance 8: the list follows creating, editing and deleting an entry', async ({ page }) => {
  await openNewEntry(page);
  await chooseRatings(page);
  await getButton(page, 'Save check-in').dblclick();
  await expect(getEntries(page)).toHaveAccessibleName('Today: mood 4 of 5, energy 3 of 5.');

  await getEntries(page).click();
  await getRadio(page, 'Mood 2').click();
  await getButton(page, 'Save check-in').click();
  await expect(getEntries(page)).toHaveAccessibleName('Today: mood 2 of 5, energy 3 of 5.');

  await getEntries(page).click();
  await getButton(page, 'Delete check-in').click();
  await expect(page.getByRole('alertdialog')).toContainText('Today: mood 2 of 5, energy 3 of 5.');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
  await expect(getEntries(page)).toHaveCount(0);
});

test('each validation message names the field and the cause', async ({ page }) => {
  await openNewEntry(page);
  await typeTag(page, 'x'.repeat(31));
  await getInput(page, 'Note').fill('😴'.repeat(1001));
  await getButton(page, 'Save check-in').click();

  await expect(page.getByText('1,001 / 1,000')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose your mood, from 1 to 5.',
    'Choose your energy, from 1 to 5.',
    'A tag can have at most 30 characters.',
    'The note can have at most 1,000 characters.',
    'To save, check mood, energy, the new tag and the note.',
  ]);
});

test('tags and notes are stored as typed, including a tag not yet added', async ({ page }) => {
  const tag = `<b>"שלום"</b> 🧖'; --`;
  const note = `  It's "fine" 👩‍👩‍👧\nمرحبا '); DROP TABLE journal_entries; <script>1</script> `;
  await openNewEntry(page);
  await chooseRatings(page);
  await typeTag(page, ' ALCOHOL ');
  await page.keyboard.press('Enter');
  await typeTag(page, tag);
  await getInput(page, 'Note').fill(note);
  await getButton(page, 'Save check-in').click();
  await expect(getEntries(page)).toBeVisible();

  await page.reload();
  await openJournal(page);
  await getEntries(page).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Alcohol', tag]);
  await expect(getInput(page, 'Note')).toHaveValue(note);
});

test('closing an edited sheet asks first', async ({ page }) => {
  await openNewEntry(page);
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByText('Goes with Wednesday night’s sleep')).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
});

test('Patterns without check-ins leads back to the journal', async ({ page }) => {
  await openApp(page, OWN_DATA_SETTINGS);
  await openJournal(page);
  await getButton(page, /^Patterns:/).click();
  await expect(page.getByRole('heading', { name: 'Not enough check-ins yet' })).toBeVisible();

  await getButton(page, 'Go to Journal').click();
  await expect(getButton(page, 'Add a check-in')).toBeVisible();
});

test('Patterns computes an outcome for each tag of the sample', async ({ page }) => {
  await openSampleApp(page);
  await openJournal(page);
  await getButton(page, /^Patterns:/).click();
  await expect(
    page.getByText(/^Alcohol goes with lower .*HRV.* higher sleep stress/),
  ).toBeVisible();

  await getRadio(page, 'reading').click();
  await expect(page.getByRole('group', { name: /^No clear difference\./ })).toBeVisible();

  await getRadio(page, 'Travel').click();
  await expect(
    page.getByRole('group', { name: /^Not enough check-ins yet: \d nights/ }),
  ).toBeVisible();
});

for (const appearance of ['light', 'dark'] as const) {
  test(`Journal, its editor and Patterns are accessible in the ${appearance} theme`, async ({
    page,
  }) => {
    await openSampleApp(page, { settings: { appearance } });
    await openJournal(page);
    await expect(getEntries(page).first()).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await getEntries(page).first().click();
    await expect(page.getByText('Edits to sample data are temporary.')).toBeVisible();
    await typeTag(page, 'x'.repeat(31));
    await expectNoAccessibilityViolations(page);

    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();
    await getButton(page, /^Patterns:/).click();
    await expect(page.getByText(/^Alcohol goes with/)).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
}
