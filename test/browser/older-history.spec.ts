import {
  exportUserData,
  openTab,
  pressButton,
  waitUntilSynced,
} from '@test/support/browser/actions';
import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getRadio } from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

test.beforeEach(async ({ page, service }) => {
  service.setWearer(createWearer({ dayCount: 400 }));
  // A year of every data type exceeds the request quota, and the app would wait for a minute.
  await openConnectedApp(page, { deniedScopes: ['activity', 'measurements'] });
  await waitUntilSynced(page);
});

test('a range past the synced history offers to load a year, and then fills', async ({ page }) => {
  await openTab(page, 'Trends');
  await getRadio(page, /^Sleep$/).click();
  await getRadio(page, '1 year').click();
  await expect(page.getByText('90 of 365 days recorded')).toBeVisible();

  await pressButton(page, 'Load a year');

  await expect(page.getByText('365 of 365 days recorded')).toBeVisible();
  await expect(page.getByText('Older history')).toBeHidden();
  await pressButton(page, 'Show all 53 weeks');
  await expect(page.getByText('7 – 13 Sep')).toBeVisible();
});

test('"Load everything" stores the whole history', async ({ page }) => {
  await openTab(page, 'Settings');

  await pressButton(page, 'Load everything');

  await expect(page.getByText('Your whole history is on this phone.')).toBeVisible();
  expect((await exportUserData(page)).sleepSessions).toHaveLength(400);
});

test('Stop ends the load, keeps the stored days and offers it again', async ({ page, service }) => {
  service.setFaults([{ kind: 'timeout', dataType: 'sleep' }]);
  const { sleepSessions } = await exportUserData(page);
  await pressButton(page, 'Load everything');
  await expect(page.getByText('Back to October 2026', { exact: true })).toBeVisible();

  await pressButton(page, 'Stop');

  await expect(getButton(page, 'Load everything')).toBeEnabled();
  await expect(page.getByText('This phone has your history from 10 Oct 2026.')).toBeVisible();
  expect(await exportUserData(page)).toMatchObject({ sleepSessions });
});
