import { MINUTE_MS } from '@/domain/dates';
import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openConnectedApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/overview';
import { createWearer } from '@test/support/wearers';

test('the arrows and the calendar change the day, back to the first synced one', async ({
  page,
  service,
}) => {
  service.setWearer(
    createWearer({ dayCount: 5, overrides: { 1: { steps: 1111 }, 4: { steps: 4444 } } }),
  );
  await openConnectedApp(page);

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(getCard(page, 'Steps')).toHaveAccessibleName('Steps: 1,111 steps.');

  await page.getByRole('button', { name: 'Yesterday. Choose a day' }).click();
  await page.getByRole('button', { name: 'Sunday 3 January' }).click();
  await expect(getCard(page, 'Steps')).toHaveAccessibleName('Steps: 4,444 steps.');
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test('has no accessibility violations in either theme', async ({ page }) => {
  await openSampleApp(page);
  await expect(getCard(page, 'Sleep stress')).toContainText('vs usual');
  await expectNoAccessibilityViolations(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(6, 6, 7)');
  await expectNoAccessibilityViolations(page);
});

test.describe('at 06:00', () => {
  test.use({ now: '2027-01-07T06:00:00Z' });

  test('acceptance 6: a night in progress has no sleep score', async ({ page }) => {
    await openConnectedApp(page, { login: 'still-asleep' });

    await expect(getCard(page, 'Readiness')).toContainText('Night in progress');
    await expect(getCard(page, 'Sleep score')).toHaveAccessibleName(
      'Sleep score: Night in progress.',
    );
  });
});

test.describe('at 23:50', () => {
  test.use({ now: '2027-01-07T23:50:00Z' });

  test('the date rolls over while the app is open', async ({ page, service, clock }) => {
    service.setWearer(createWearer());
    await openConnectedApp(page);
    await expect(getCard(page, 'Bedtime tonight')).toBeVisible();

    await clock.advanceBy(11 * MINUTE_MS);

    await expect(page.getByRole('button', { name: 'Today, 8 Jan' })).toBeVisible();
    await expect(getCard(page, 'Sleep score')).toContainText('Night in progress');
    await expect(getCard(page, 'Bedtime tonight')).toBeHidden();
  });
});

for (const [timezoneId, now] of [
  ['Australia/Sydney', '2027-01-06T20:30:00Z'],
  ['America/New_York', '2027-01-08T01:30:00Z'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, now });

    test('case 1: today is the local date, with its sleep and steps', async ({ page }) => {
      await openConnectedApp(page, { login: 'five-days' });

      await expect(getCard(page, 'Sleep score')).toHaveAccessibleName(/: \d+ out of 100/);
      await expect(getCard(page, 'Steps')).toHaveAccessibleName(/: [\d,]+ steps so far/);
      await expect(page.getByRole('button', { name: 'Today, 7 Jan' })).toBeVisible();
    });
  });
}
