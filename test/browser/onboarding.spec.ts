import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { acceptDisclaimer, openTab, pressButton } from '@test/support/browser/actions';
import { openApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import {
  getButton,
  getCard,
  getHeading,
  getOverviewCard,
  getRadio,
  getTextbox,
} from '@test/support/browser/locators';
import { signIn } from '@test/support/browser/sign-in';
import { LAST_STEP_SETTINGS } from '@test/support/settings-seeds';
import { createWearer } from '@test/support/wearers';

async function openDemographicsStep(page) {
  await page.goto('/');
  await acceptDisclaimer(page);
}

test.beforeEach(({ service }) => {
  service.setWearer(createWearer({ overrides: { 0: { vo2max: 40 } } }));
});

test('acceptance 1: Explore shows sample values, and Export is disabled', async ({ page }) => {
  await openDemographicsStep(page);
  await pressButton(page, 'Next');
  await pressButton(page, 'Explore with sample data');

  await expect(getOverviewCard(page, 'Sleep score')).toHaveAccessibleName(/^Sleep score: \d+/);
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
  await getTextbox(page, 'Birth year').fill('1991');
  await getRadio(page, 'Female').click();
  await pressButton(page, 'Next');
  await signIn(getButton(page, 'Connect'), { deniedScopes: ['settings'] });

  await expect(getCard(page, 'Sleep: Done')).toBeVisible();
  await expect(getCard(page, 'Heart: Loading')).toBeVisible();
  await expect(getCard(page, 'Band: No access')).toBeVisible();
  await (await heartRateRequest).continue();

  // A VO2 max of 40 is the female norm at age 35, and the calendar age is 36.
  await expect(getOverviewCard(page, 'Fitness age')).toHaveAccessibleName(
    /35\.5 years, .* since last week/,
  );
});

test('cancelling the sign-in returns to the last step', async ({ page, service }) => {
  await openApp(page, LAST_STEP_SETTINGS);
  await signIn(getButton(page, 'Connect'), { action: 'Cancel' });

  await expect(getButton(page, 'Explore with sample data')).toBeEnabled();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(service.requests).toEqual([]);
});

test('an account without a health profile gets its own message', async ({ page }) => {
  await openApp(page, LAST_STEP_SETTINGS);
  await signIn(getButton(page, 'Connect'), { login: 'no-profile' });

  await expect(page.getByRole('alertdialog')).toContainText('No band data in this account');
  await pressButton(page, 'OK');
  await expect(getButton(page, 'Explore with sample data')).toBeEnabled();
});

test('a failed first sync can be retried', async ({ page, service }) => {
  const dataUrl = `${service.url}/v4/**/dataTypes/**`;
  await page.route(dataUrl, (route) => route.abort());
  await openApp(page, LAST_STEP_SETTINGS);
  await signIn(getButton(page, 'Connect'));
  await expect(getHeading(page, 'You seem to be offline')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.unroute(dataUrl);
  await pressButton(page, 'Try again');

  await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
});

test('each birth year message names the field and the cause', async ({ page }) => {
  await openDemographicsStep(page);
  for (const [text, expectedMessage] of [
    ['91', 'Birth year needs four digits, such as 1991.'],
    ['May 1991', 'Birth year takes digits only, such as 1991.'],
    ['1891', 'Birth year can’t be before 1907.'],
    ['2028', 'Birth year can’t be in the future.'],
  ]) {
    await getTextbox(page, 'Birth year').fill(text);
    await pressButton(page, 'Next');
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
});
