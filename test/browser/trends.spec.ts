import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { createWearer } from '@test/support/wearers';

const BACKFILL_WAIT = { timeout: 60_000 };

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openConnectedTrends(page) {
  await openConnectedApp(page);
  await expect(page.getByRole('button', { name: /^Readiness: \d/ })).toBeVisible();
  await openTab(page, 'Trends');
}

test('a range past the synced history offers to load it, and then fills', async ({
  page,
  service,
}) => {
  test.slow();
  service.setWearer(createWearer({ dayCount: 120 }));
  await openConnectedTrends(page);
  await selectOption(page, 'HRV');
  await selectOption(page, '1 year');
  await expect(page.getByText('90 of 365 days recorded')).toBeVisible(BACKFILL_WAIT);

  await page.getByRole('button', { name: 'Load a year' }).click(BACKFILL_WAIT);

  await expect(page.getByText('120 of 365 days recorded')).toBeVisible(BACKFILL_WAIT);
  await expect(page.getByText('Older history')).toBeHidden(BACKFILL_WAIT);
  await page.getByRole('button', { name: 'Show all 18 weeks' }).click();
  await expect(page.getByText('7 – 13 Sep')).toBeVisible();
});

test('case 15: the figure and the axis follow the weight unit', async ({ page, service }) => {
  service.setWearer(createWearer());
  await openConnectedTrends(page);
  await selectOption(page, 'Weight');

  for (const [unitName, average, axisLabel] of [
    ['Pounds', '160.1 pounds', '160'],
    ['Kilograms', '72.6 kilograms', '73'],
  ]) {
    await openTab(page, 'Settings');
    await selectOption(page, unitName);
    await openTab(page, 'Trends');
    const chart = page.getByRole('img', { name: `Weight over 30 days: average ${average}` });
    await expect(chart.getByText(axisLabel, { exact: true })).toBeVisible();
  }
});
