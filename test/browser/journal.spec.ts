import { chooseRatings, openTab, pressButton } from '@test/support/browser/actions';
import { openApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import {
  getButton,
  getCard,
  getHeading,
  getJournalEntries,
  getRadio,
  getTextbox,
} from '@test/support/browser/locators';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';

async function openNewEntry(page) {
  await openApp(page, OWN_DATA_SETTINGS);
  await openTab(page, 'Journal');
  await pressButton(page, 'Add a check-in');
}

async function typeTag(page, text) {
  await pressButton(page, 'Add tag');
  await getTextbox(page, 'New tag').fill(text);
}

// These tests also cover the animations that the others turn off.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('acceptance 8: the list follows creating, editing and deleting an entry', async ({ page }) => {
  await openNewEntry(page);
  await chooseRatings(page);
  await getButton(page, 'Save check-in').dblclick();
  await expect(getJournalEntries(page)).toHaveAccessibleName('Today: mood 4 of 5, energy 3 of 5.');

  await getJournalEntries(page).click();
  await getRadio(page, 'Mood 2').click();
  await pressButton(page, 'Save check-in');
  await expect(getJournalEntries(page)).toHaveAccessibleName('Today: mood 2 of 5, energy 3 of 5.');

  await getJournalEntries(page).click();
  await pressButton(page, 'Delete check-in');
  await expect(page.getByRole('alertdialog')).toContainText('Today: mood 2 of 5, energy 3 of 5.');
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'No check-ins yet')).toBeVisible();
  await expect(getJournalEntries(page)).toHaveCount(0);
});

test('each validation message names the field and the cause', async ({ page }) => {
  await openNewEntry(page);
  await typeTag(page, 'x'.repeat(31));
  await getTextbox(page, 'Note').fill('😴'.repeat(1001));
  await pressButton(page, 'Save check-in');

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
  await getTextbox(page, 'Note').fill(note);
  await pressButton(page, 'Save check-in');
  await expect(getJournalEntries(page)).toBeVisible();

  await page.reload();
  await openTab(page, 'Journal');
  await getJournalEntries(page).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Alcohol', tag]);
  await expect(getTextbox(page, 'Note')).toHaveValue(note);
});

test('closing an edited sheet asks first', async ({ page }) => {
  await openNewEntry(page);
  await pressButton(page, 'Previous day');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByText('Goes with Wednesday night’s sleep')).toBeVisible();

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(getHeading(page, 'No check-ins yet')).toBeVisible();
});

test('Patterns without check-ins leads back to the journal', async ({ page }) => {
  await openApp(page, OWN_DATA_SETTINGS);
  await openTab(page, 'Journal');
  await pressButton(page, /^Patterns:/);
  await expect(getHeading(page, 'Not enough check-ins yet')).toBeVisible();

  await pressButton(page, 'Go to Journal');
  await expect(getButton(page, 'Add a check-in')).toBeVisible();
});

test('Patterns computes an outcome for each tag of the sample', async ({ page }) => {
  await openSampleApp(page);
  await openTab(page, 'Journal');
  await pressButton(page, /^Patterns:/);
  await expect(
    page.getByText(/^Alcohol goes with lower .*HRV.* higher sleep stress/),
  ).toBeVisible();

  await getRadio(page, 'reading').click();
  await expect(getCard(page, /^No clear difference\./)).toBeVisible();

  await getRadio(page, 'Travel').click();
  await expect(getCard(page, /^Not enough check-ins yet: \d nights/)).toBeVisible();
});
