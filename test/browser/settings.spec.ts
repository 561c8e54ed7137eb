import {
  exportUserData,
  openTab,
  pressButton,
  saveBirthYear,
  toggleCheckboxes,
  waitUntilSynced,
} from '@test/support/browser/actions';
import { openApp, openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import {
  getButton,
  getOverviewCard,
  getRadio,
  getSharePreview,
  getSyncChip,
  getTextbox,
} from '@test/support/browser/locators';
import { signIn } from '@test/support/browser/sign-in';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';
import { createWearer } from '@test/support/wearers';

const DETAIL_CARDS = [
  'Readiness',
  'Sleep score',
  'Sleep stress',
  'Steps',
  'Resting heart rate',
  'Weight',
  'Fitness age',
];

/** In a browser, both the settings and the tokens are stored in localStorage. */
async function listStorageKeys(page, prefix) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith(prefix));
}

const listTokenKeys = (page) => listStorageKeys(page, 'secret:');
const listSettingsKeys = (page) => listStorageKeys(page, 'dawnline');
const getSampleSwitch = (page) => page.getByRole('switch', { name: 'Sample mode' });

async function openConnectedSettings(page, options = {}) {
  await openConnectedApp(page, options);
  await openTab(page, 'Settings');
}

async function disconnect(page, choice) {
  await pressButton(page, 'Disconnect');
  await pressButton(page, choice);
}

async function saveCheckIn(page, note) {
  await getRadio(page, 'Mood 4').click();
  await getRadio(page, 'Energy 3').click();
  await getTextbox(page, 'Note').fill(note);
  await pressButton(page, 'Save check-in');
  await expect(getButton(page, new RegExp(note))).toBeVisible();
}

async function addCheckIn(page, note) {
  await openTab(page, 'Journal');
  await pressButton(page, 'New check-in');
  await saveCheckIn(page, note);
}

async function browseScreens(page) {
  await openTab(page, 'Overview');
  for (const link of [
    ...DETAIL_CARDS.map((label) => getOverviewCard(page, label)),
    getButton(page, 'Share'),
  ]) {
    await link.click();
    await pressButton(page, 'Back');
  }
  for (const name of ['Trends', 'Plans', 'Journal']) await openTab(page, name);
  await pressButton(page, /^Patterns/);
  await pressButton(page, 'Back');
}

test.beforeEach(({ service }) => service.setWearer(createWearer()));

test('disconnecting revokes the tokens and can keep the history', async ({ page, service }) => {
  await openConnectedSettings(page);
  expect(await listTokenKeys(page)).toHaveLength(1);
  await disconnect(page, 'Keep history');

  await expect(getButton(page, /^Connect Not connected/)).toBeVisible();
  await expect
    .poll(() => service.oauthRequests.at(-1))
    .toMatchObject({ path: '/revoke', status: 200 });
  expect(await listTokenKeys(page)).toEqual([]);
  await openTab(page, 'Overview');
  await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
});

test('disconnecting can delete the history, even if revoking fails', async ({ page, service }) => {
  service.setFaults([{ kind: 'revokeUnavailable' }]);
  await openConnectedSettings(page);
  await addCheckIn(page, 'My own note');
  await openTab(page, 'Settings');
  await disconnect(page, 'Delete history');

  await expect(page.getByText(/To finish, open .* and remove Dawnline/)).toBeVisible();
  await pressButton(page, 'OK');
  expect(await listTokenKeys(page)).toEqual([]);
  expect(await exportUserData(page)).toMatchObject({
    dailyMetrics: [],
    sleepSessions: [],
    scores: [],
    journalEntries: [{ note: 'My own note' }],
  });
});

test('connecting another account asks before it replaces the history', async ({ page }) => {
  await openConnectedSettings(page);
  await disconnect(page, 'Keep history');
  await signIn(getButton(page, /^Connect Not connected/), { login: 'no-band' });
  await pressButton(page, 'Replace history');

  await expect(page.getByText('No band in this account')).toBeVisible();
  expect((await exportUserData(page)).sleepSessions).toEqual([]);
});

test('a withheld permission can be granted later', async ({ page }) => {
  await openConnectedSettings(page, { deniedScopes: ['sleep'] });
  await signIn(getButton(page, 'Allow more access Add your sleep'));

  await expect(getButton(page, /^Allow more access/)).toBeHidden();
  await openTab(page, 'Overview');
  await expect(getOverviewCard(page, 'Sleep score')).toContainText('85');
});

test('deleting all data during a sync leaves nothing', async ({ page, service }) => {
  service.setFaults([
    { kind: 'timeout', dataType: 'heart-rate', afterRequests: 1 },
    { kind: 'revokeUnavailable' },
  ]);
  await openApp(page, OWN_DATA_SETTINGS);
  await addCheckIn(page, 'My own note');
  await openTab(page, 'Settings');
  await signIn(getButton(page, /^Connect Not connected/));
  await expect(getSyncChip(page)).toContainText('Syncing history');

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText(/To finish, open .* and remove Dawnline/)).toBeVisible();
  service.setFaults([]);
  const requestCount = service.requests.length;
  await pressButton(page, 'OK');

  await expect(getButton(page, 'Get started')).toBeVisible();
  expect(await listTokenKeys(page)).toEqual([]);
  expect(await listSettingsKeys(page)).toEqual([]);
  await openApp(page, OWN_DATA_SETTINGS);
  const tables = Object.values(await exportUserData(page)).filter(Array.isArray);
  expect(tables).toEqual(Array(7).fill([]));
  expect(service.requests).toHaveLength(requestCount);
});

test('case 15: the card, the axis and the share card follow the weight unit', async ({ page }) => {
  await openConnectedApp(page);
  await expect(getOverviewCard(page, 'Weight')).toContainText('72.6kg');

  for (const { unitName, unit, value, axisLabel } of [
    { unitName: 'pounds', unit: 'lb', value: '160.1', axisLabel: '160' },
    { unitName: 'kilograms', unit: 'kg', value: '72.6', axisLabel: '73' },
  ]) {
    await openTab(page, 'Settings');
    await getRadio(page, unitName).click();

    await openTab(page, 'Trends');
    await getRadio(page, 'Weight').click();
    const chart = page.getByRole('img', {
      name: `Weight over 30 days: average ${value} ${unitName}`,
    });
    await expect(chart.getByText(axisLabel, { exact: true })).toBeVisible();

    await openTab(page, 'Overview');
    await expect(getOverviewCard(page, 'Weight')).toContainText(value + unit);

    await pressButton(page, 'Share');
    await toggleCheckboxes(page, ['HRV', 'Weight']);
    await expect(getSharePreview(page)).toContainText(`${value} ${unit}`, { useInnerText: true });
    await pressButton(page, 'Back');
  }
});

test('sample mode leaves the stored data unchanged', async ({ page, service, clock }) => {
  // Otherwise today's totals grow between the two exports.
  service.setLastUploadTime(clock.now());
  await openConnectedApp(page);
  await waitUntilSynced(page);
  await addCheckIn(page, 'My own note');
  const expectedExport = await exportUserData(page);

  await getSampleSwitch(page).click();
  await expect(page.getByText('Syncing is paused in sample mode')).toBeVisible();
  await expect(getButton(page, 'Birth year and sex Not set')).toBeVisible();
  await browseScreens(page);
  await getButton(page, /: mood \d of 5/)
    .first()
    .click();
  await saveCheckIn(page, 'A sample edit');
  await openTab(page, 'Settings');
  await getSampleSwitch(page).click();

  await openTab(page, 'Journal');
  await expect(getButton(page, /: mood \d of 5/)).toHaveText([/My own note/]);
  await openTab(page, 'Overview');
  await expect(getOverviewCard(page, 'Weight')).toContainText('72.6kg');
  await expect(getOverviewCard(page, 'Fitness age')).toContainText('Add your birth year');
  expect(await exportUserData(page)).toEqual(expectedExport);
});

test('requests reach only the app and the service, which gets none in sample mode', async ({
  page,
  context,
  service,
  baseURL,
}) => {
  const origins = [];
  context.on('request', (request) => origins.push(new URL(request.url()).origin));

  await openConnectedApp(page);
  await waitUntilSynced(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Birth year and sex/);
  await saveBirthYear(page, '1991');
  await addCheckIn(page, 'My own note');
  await browseScreens(page);
  expect(new Set(origins.splice(0))).toEqual(new Set([baseURL, service.url]));

  await openTab(page, 'Settings');
  await getSampleSwitch(page).click();
  await expect(page.getByText('Syncing is paused in sample mode')).toBeVisible();
  await page.reload();
  await browseScreens(page);
  expect(new Set(origins)).toEqual(new Set([baseURL]));
});
