import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openTab, pressButton } from '@test/support/browser/actions';
import { openConnectedApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import {
  getButton,
  getCard,
  getHeading,
  getJournalEntries,
  getOverviewCard,
  getRadio,
  getSharePreview,
  getTextbox,
  getVisibleText,
} from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

const BACKGROUND_COLORS = { dark: 'rgb(6, 6, 7)', light: 'rgb(244, 244, 245)' };

/** Waits for `content`, then runs axe on its screen in both themes. */
async function auditScreen(content) {
  const page = content.page();
  await expect(content).toBeVisible();
  for (const [colorScheme, backgroundColor] of Object.entries(BACKGROUND_COLORS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main').last()).toHaveCSS('background-color', backgroundColor);
    await expectNoAccessibilityViolations(page);
  }
}

/** A trial click waits until the opening animation has ended. */
async function auditSheet(button) {
  await button.click({ trial: true });
  await auditScreen(button);
}

test('Onboarding and Privacy pass axe', async ({ page }) => {
  await page.goto('/');
  await auditScreen(getHeading(page, 'Know how you slept, and why it matters'));
  await pressButton(page, 'Get started');
  await pressButton(page, 'Read the privacy statement');
  await auditScreen(getHeading(page, 'Privacy'));
  await pressButton(page, 'Back');
  await auditScreen(getHeading(page, 'Before you start'));
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Next');
  await auditScreen(getHeading(page, 'About you'));
  await pressButton(page, 'Next');
  await auditScreen(getHeading(page, 'Bring in your data'));
});

test('Settings and its sheet pass axe', async ({ page, service }) => {
  service.setWearer(createWearer());
  await openConnectedApp(page);
  await openTab(page, 'Settings');
  await auditScreen(getHeading(page, 'Older history'));
  await pressButton(page, /^Birth year and sex/);
  await auditSheet(getButton(page, 'Save'));
});

test.describe('with sample data', () => {
  test.beforeEach(async ({ page }) => {
    await openSampleApp(page);
    await expect(getOverviewCard(page, 'Sleep stress')).toContainText('vs usual');
  });

  test('Overview, its calendar and Share Card pass axe', async ({ page }) => {
    await auditScreen(getOverviewCard(page, 'Readiness'));
    await pressButton(page, /Choose a day$/);
    await auditSheet(getButton(page, 'Today'));
    await pressButton(page, 'Close');
    await pressButton(page, 'Share');
    await auditScreen(getSharePreview(page));
  });

  test('Sleep, its balance and Stress pass axe', async ({ page }) => {
    await pressButton(page, /^Sleep score: \d/);
    await auditScreen(getCard(page, /^Sleep balance.*Last 7 nights/));
    await pressButton(page, 'How your sleep balance adds up');
    await auditScreen(getCard(page, /^Step 1: Your goal/));
    await pressButton(page, 'Back');
    await pressButton(page, 'Details');
    await auditScreen(getCard(page, /^Heart rate from/));
  });

  test('Heart, Activity and Workout pass axe', async ({ page }) => {
    await pressButton(page, /^Resting heart rate:/);
    await auditScreen(page.getByRole('img', { name: /through the day/ }));
    await pressButton(page, 'Back');
    await pressButton(page, /^Strain:/);
    const workout = getButton(page, /kilocalories/).first();
    await auditScreen(workout);
    await workout.click();
    await auditScreen(page.getByRole('img', { name: /during the workout/ }));
  });

  test('Weight, Fitness Age and Trends pass axe', async ({ page }) => {
    for (const label of ['Weight', 'Fitness age']) {
      await getOverviewCard(page, label).click();
      await auditScreen(getVisibleText(page, 'of 30 days recorded'));
      await pressButton(page, 'Back');
    }
    await openTab(page, 'Trends');
    await getRadio(page, '1 year').click();
    await auditScreen(getButton(page, 'Load a year'));
  });

  test('Readiness and Score Info pass axe', async ({ page }) => {
    await pressButton(page, /^Readiness:/);
    await auditScreen(getVisibleText(page, 'of 30 days recorded'));
    await pressButton(page, 'How it adds up');
    await auditScreen(getVisibleText(page, 'A wellness estimate'));
  });

  test('Journal, its editor and Patterns pass axe', async ({ page }) => {
    await openTab(page, 'Journal');
    await auditScreen(getJournalEntries(page).first());
    await pressButton(page, /^Patterns:/);
    await auditScreen(page.getByText(/^Alcohol goes with/));
    await pressButton(page, 'Back');
    await getJournalEntries(page).first().click();
    await expect(page.getByText('Edits to sample data are temporary.')).toBeVisible();
    await pressButton(page, 'Add tag');
    await getTextbox(page, 'New tag').fill('x'.repeat(31));
    await auditSheet(getButton(page, 'Save check-in'));
  });

  test('Plans and its editor pass axe', async ({ page }) => {
    await openTab(page, 'Plans');
    await auditScreen(getButton(page, /^Earlier nights:/));
    await pressButton(page, /^Earlier nights:/);
    await auditSheet(getButton(page, 'Save plan'));
  });
});
