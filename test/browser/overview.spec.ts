import { MINUTE_MS } from '@/domain/dates';
import { pressButton, waitUntilSynced } from '@test/support/browser/actions';
import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getOverviewCard } from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

test('the arrows and the calendar change the day, back to the first synced one', async ({
  page,
  service,
}) => {
  service.setWearer(
    createWearer({ dayCount: 5, overrides: { 1: { steps: 1111 }, 4: { steps: 4444 } } }),
  );
  await openConnectedApp(page);

  await pressButton(page, 'Previous day');
  await expect(getOverviewCard(page, 'Steps')).toHaveAccessibleName('Steps: 1,111 steps.');

  await pressButton(page, 'Yesterday. Choose a day');
  await pressButton(page, 'Sunday 3 January');
  await expect(getOverviewCard(page, 'Steps')).toHaveAccessibleName('Steps: 4,444 steps.');
  await expect(getButton(page, 'Previous day')).toBeDisabled();
});

test.describe('at 06:00', () => {
  test.use({ now: '2027-01-07T06:00:00Z' });

  test('acceptance 6: a night in progress has no sleep score', async ({ page }) => {
    await openConnectedApp(page, { login: 'still-asleep' });

    await expect(getOverviewCard(page, 'Readiness')).toContainText('Night in progress');
    await expect(getOverviewCard(page, 'Sleep score')).toHaveAccessibleName(
      'Sleep score: Night in progress.',
    );
  });
});

test.describe('at 23:50', () => {
  test.use({ now: '2027-01-07T23:50:00Z' });

  test('the date rolls over while the app is open', async ({ page, service, clock }) => {
    service.setWearer(createWearer());
    await openConnectedApp(page);
    await waitUntilSynced(page);
    await expect(getOverviewCard(page, 'Bedtime tonight')).toBeVisible();

    await clock.advanceBy(11 * MINUTE_MS);

    await expect(getButton(page, /^Today, 8 Jan/)).toBeVisible();
    await expect(getOverviewCard(page, 'Sleep score')).toContainText('Night in progress');
    await expect(getOverviewCard(page, 'Bedtime tonight')).toBeHidden();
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

      await expect(getOverviewCard(page, 'Sleep score')).toHaveAccessibleName(/: \d+ out of 100/);
      await expect(getOverviewCard(page, 'Steps')).toHaveAccessibleName(/: [\d,]+ steps so far/);
      await expect(getButton(page, /^Today, 7 Jan/)).toBeVisible();
    });
  });
}
