import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { exportUserData, waitUntilSynced } from '@test/support/browser/actions';
import { openConnectedApp, runBackgroundTask } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getOverviewCard, getSyncChip } from '@test/support/browser/locators';
import { signIn } from '@test/support/browser/sign-in';
import { createWearer } from '@test/support/wearers';

test.beforeEach(({ service }) => service.setWearer(createWearer()));

test('acceptance 2: today shows with a progress chip before the backfill ends', async ({
  page,
  service,
}) => {
  service.setFaults([{ kind: 'timeout', dataType: 'heart-rate', afterRequests: 1 }]);
  await openConnectedApp(page);

  await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
  await expect(getSyncChip(page)).toHaveText(/^Syncing history · \d+ of 90 days$/);
});

test('a 429 shows the time of the next try, and the backfill then resumes', async ({
  page,
  service,
  clock,
}) => {
  service.setFaults([
    {
      kind: 'rateLimited',
      dataType: 'heart-rate',
      afterRequests: 1,
      times: 1,
      retryAfterSeconds: 600,
    },
  ]);
  await openConnectedApp(page, { settings: { clock: '12' } });
  await expect(page.getByText(/^Next try at 9:4\d AM\.$/)).toBeVisible();
  await expect(getSyncChip(page)).toContainText('History paused');

  await clock.advanceBy(10 * MINUTE_MS);

  await expect(getSyncChip(page)).toContainText('Synced');
  await expect(page.getByText('Next try')).toBeHidden();
});

test('case 21: after a 403 on sleep alone the rest syncs, and Sleep asks for access', async ({
  page,
  service,
}) => {
  service.setFaults([{ kind: 'forbidden', dataType: 'sleep' }]);
  await openConnectedApp(page);
  await expect(getOverviewCard(page, 'Resting heart rate')).toContainText('55');
  await expect(getOverviewCard(page, 'Sleep score')).toContainText('Needs your permission');

  service.setFaults([]);
  await signIn(getButton(page, 'Allow access').first());

  await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
});

test.describe('after the day’s totals have stopped growing', () => {
  test.use({ now: '2027-01-07T22:15:00Z' });

  test('acceptance 7: a background sync keeps unchanged days and their update times', async ({
    page,
    service,
    clock,
  }) => {
    await openConnectedApp(page);
    await waitUntilSynced(page);
    const { coverage, ...expectedData } = await exportUserData(page);
    const requestCount = service.requests.length;

    await clock.advanceBy(HOUR_MS);
    await runBackgroundTask(page);

    expect(service.requests.slice(requestCount).map(({ dataType }) => dataType)).toContain('sleep');
    expect(expectedData.dailyMetrics.at(-1)).toHaveProperty('updatedAt');
    expect(await exportUserData(page)).toMatchObject(expectedData);
  });
});

test.describe('with saved history', () => {
  test.beforeEach(async ({ page }) => {
    await openConnectedApp(page);
    await expectSavedData(page);
  });

  async function expectSavedData(page) {
    await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
    await expect(getOverviewCard(page, 'Resting heart rate')).toContainText('55');
  }

  async function expectBannerAfterReload(page) {
    await page.reload();
    await expect(page.getByRole('status')).toContainText('Reconnect to sync');
  }

  test('acceptance 10: a refresh while offline shows the notice and keeps the data', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await getSyncChip(page).click();

    await expect(page.getByRole('alert')).toHaveText('Offline — showing saved data');
    await expectSavedData(page);
  });

  test('acceptance 11: revoked access shows the reconnect banner over the history', async ({
    page,
    service,
  }) => {
    service.setFaults([{ kind: 'revokedAccess' }]);

    await expectBannerAfterReload(page);
    await expectSavedData(page);
  });

  test('case 21: after a 403 on every type a refresh sends no more requests', async ({
    page,
    service,
  }) => {
    // A 403 during the backfill would deny single types instead.
    await waitUntilSynced(page);
    service.setFaults([{ kind: 'forbidden' }]);
    await expectBannerAfterReload(page);
    const requestCount = service.requests.length;

    await getSyncChip(page).click();

    await expect(page.getByRole('alert')).toHaveText('Reconnect to sync');
    expect(service.requests).toHaveLength(requestCount);
  });

  test('a reload with the service stopped opens on the saved data', async ({ page, service }) => {
    await service.close();
    await page.reload();

    await expect(getSyncChip(page)).toContainText('Offline');
    await expectSavedData(page);
  });

  test('a malformed answer gives a clear message and loses nothing', async ({ page, service }) => {
    service.setFaults([{ kind: 'malformedShape' }]);
    await getSyncChip(page).click();

    await expect(page.getByRole('status')).toContainText('Some new data couldn’t be read');
    await expectSavedData(page);
  });
});
