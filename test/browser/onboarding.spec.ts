import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/overview';
import { getButton, openTab } from '@test/support/browser/settings';
import { signIn } from '@test/support/browser/sign-in';
import { SAMPLE_SETTINGS } from '@test/support/settings-seeds';
import { createWearer } from '@test/support/wearers';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getBirthYearInput = (page) => page.getByRole('textbox', { name: 'Birth year' });

async function openDemographicsStep(page) {
  await page.goto('/');
  await getButton(page, 'Get started').click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Next').click();
}

async function openDataSourceStep(page) {
  await openApp(page, { ...SAMPLE_SETTINGS, sampleMode: false });
}

test.beforeEach(({ service }) => {
  service.setWearer(createWearer({ overrides: { 0: { vo2max: 40 } } }));
});

test('acceptance 1: Explore shows sample values, and Export is disabled', async ({ page }) => {
  await openDemographicsStep(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Explore with sample data').click();

  await expect(getCard(page, 'Sleep score')).toHaveAccessibleName(/^Sleep score: \d+/);
  await expect(page.getByRole('status').filter({ hasText: 'Sample data' })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Export Not available in sample mode')).toBeDisabled();
  await expect(getButton(page, /^Restore from a file/)).toBeDisabled();
});

test('connecting leads through First Sync to the age figure and its weekly change', async ({
  page,
  service,
}) => {
  const heartRateRequest = new Promise((resolve) => {
    page.route(`${service.url}/v4/**/heart-rate/**`, resolve, { times: 1 });
  });
  await openDemographicsStep(page);
  await getBirthYearInput(page).fill('1991');
  await page.getByRole('radio', { name: 'Female' }).click();
  await getButton(page, 'Next').click();
  await signIn(getButton(page, 'Connect'), { deniedScopes: ['settings'] });

  await expect(page.getByRole('group', { name: 'Sleep: Done' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Heart: Loading' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Band: No access' })).toBeVisible();
  await (await heartRateRequest).continue();

  // A VO2 max of 40 is the female norm at age 35, and the calendar age is 36.
  await expect(getCard(page, 'Fitness age')).toHaveAccessibleName(
    /35\.5 years, .* since last week/,
  );
});

test('cancelling the sign-in returns to the last step', async ({ page, service }) => {
  await openDataSourceStep(page);
  await signIn(getButton(page, 'Connect'), { action: 'Cancel' });

  await expect(getButton(page, 'Explore with sample data')).toBeEnabled();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(service.requests).toEqual([]);
});

test('an account without a health profile gets its own message', async ({ page }) => {
  await openDataSourceStep(page);
  await signIn(getButton(page, 'Connect'), { login: 'no-profile' });

  await expect(page.getByRole('alertdialog')).toContainText('No band data in this account');
  await getButton(page, 'OK').click();
  await expect(getButton(page, 'Explore with sample data')).toBeEnabled();
});

test('a failed first sync can be retried', async ({ page, service }) => {
  const dataUrl = `${service.url}/v4/**/dataTypes/**`;
  await page.route(dataUrl, (route) => route.abort());
  await openDataSourceStep(page);
  await signIn(getButton(page, 'Connect'));
  await expect(getHeading(page, 'You seem to be offline')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.unroute(dataUrl);
  await getButton(page, 'Try again').click();

  await expect(getCard(page, 'Sleep score')).toContainText('85');
});

test('each birth year message names the field and the cause', async ({ page }) => {
  await openDemographicsStep(page);
  for (const [text, expectedMessage] of [
    ['91', 'Birth year needs four digits, such as 1991.'],
    ['May 1991', 'Birth year takes digits only, such as 1991.'],
    ['1891', 'Birth year can’t be before 1907.'],
    ['2028', 'Birth year can’t be in the future.'],
  ]) {
    await getBirthYearInput(page).fill(text);
    await getButton(page, 'Next').click();
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
});

for (const appearance of ['light', 'dark'] as const) {
  test(`Onboarding, Privacy and Settings pass axe in the ${appearance} theme`, async ({ page }) => {
    async function auditScreen(title) {
      await expect(getHeading(page, title)).toBeVisible();
      await expectNoAccessibilityViolations(page);
    }

    await openApp(page, { appearance });
    await auditScreen('Know how you slept, and why it matters');
    await getButton(page, 'Get started').click();
    await getButton(page, 'Read the privacy statement').click();
    await auditScreen('Privacy');
    await getButton(page, 'Back').click();
    await auditScreen('Before you start');
    await page.getByRole('checkbox', { name: 'I understand' }).click();
    await getButton(page, 'Next').click();
    await auditScreen('About you');
    await getButton(page, 'Next').click();
    await auditScreen('Bring in your data');
    await signIn(getButton(page, 'Connect'));
    await openTab(page, 'Settings');
    await auditScreen('Older history');
  });
}
