import { pressButton } from '@test/support/browser/actions';
import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/locators';
import { TODAY } from '@test/support/dates';
import { createWearer, createWearerSleep } from '@test/support/wearers';

/** A wearer with one day, whose night has `sleep` applied. */
const createOneNightWearer = (sleep) => createWearer({ dayCount: 1, overrides: { 0: { sleep } } });

const getHypnogram = (page) => page.getByRole('img', { name: /^Sleep stages/ });

async function openSleep(page, options) {
  await openConnectedApp(page, options);
  await pressButton(page, /^Sleep score: \d/);
}

test('acceptance 5: a night across a zone change is on its end date with its true duration', async ({
  page,
  service,
}) => {
  const sleep = {
    start: '2027-01-06T17:00:00Z',
    end: '2027-01-07T05:00:00+05:30',
    endOffsetMin: 330,
    minutesAsleep: 360,
  };
  service.setWearer(createOneNightWearer(sleep));
  await openSleep(page, { settings: { clock: '12' } });

  await expect(page.getByText('Thursday 7 January')).toBeVisible();
  await expect(getCard(page, /^Sleep score/)).toHaveAccessibleName(
    /In bed: 6 hours 30 minutes\. Bedtime: 5:00 PM\. Wake: 5:00 AM\./,
  );
});

const CLOCK_CHANGES = [
  {
    date: '2026-03-29',
    inBed: '7h 00m',
    sleep: { start: '2026-03-28T23:00:00Z', end: '2026-03-29T07:00:00+01:00', endOffsetMin: 60 },
  },
  {
    date: '2026-10-25',
    inBed: '9h 00m',
    sleep: { start: '2026-10-24T23:00:00+01:00', end: '2026-10-25T07:00:00Z', startOffsetMin: 60 },
  },
];

for (const { date, inBed, sleep } of CLOCK_CHANGES) {
  test.describe(() => {
    test.use({ now: `${date}T09:30:00Z` });

    test(`case 4: 23:00 to 07:00 on ${date} is ${inBed} in bed`, async ({ page, service }) => {
      const stages = [{ start: sleep.start, level: 'light', seconds: 7 * 3600 }];
      const night = createWearerSleep(date, { ...sleep, stages });
      service.setWearer({ ...createWearer(), from: date, to: date, days: [], sleep: [night] });
      await openSleep(page);

      await expect(getCard(page, /Bedtime: 23:00\. Wake: 07:00\./)).toContainText(
        `of ${inBed} in bed`,
      );
      await expect(getHypnogram(page)).toHaveText(/23:00.*07:00$/);
    });
  });
}

test('case 5: a split night is one night with one bedtime', async ({ page, service }) => {
  const parts = [
    {
      id: 'first',
      start: '2027-01-06T23:35:00Z',
      end: '2027-01-07T02:05:00Z',
      minutesAsleep: 150,
      main: false,
    },
    {
      id: 'second',
      start: '2027-01-07T02:15:00Z',
      end: '2027-01-07T06:25:00Z',
      minutesAsleep: 250,
    },
  ];
  const sleep = parts.map((part) => createWearerSleep(TODAY, { ...part, stageMinutes: undefined }));
  service.setWearer({ ...createWearer({ dayCount: 1 }), sleep });
  await openSleep(page);

  await expect(getCard(page, /^Sleep score/)).toHaveAccessibleName(
    /Time asleep: 6 hours 40 minutes\..*Bedtime: 23:35\..*One night in 2 parts/,
  );
  await expect(getCard(page, 'Avg bedtime: 23:35')).toBeVisible();
  await expect(getCard(page, /^Nap/)).toHaveCount(0);
});

test('case 8: a night that returns without stages replaces the staged one', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ dayCount: 1 }));
  await openSleep(page);
  await expect(getCard(page, /^Sleep score: 85/)).toBeVisible();

  const edited = { start: '2027-01-06T22:07:00Z', minutesAsleep: 480, stageMinutes: undefined };
  service.setWearer(createOneNightWearer(edited));
  await page.reload();
  await pressButton(page, /^Sleep score:/);

  await expect(getCard(page, /^Sleep score: 97.*Efficiency: 90%/)).toBeVisible();
  await expect(getCard(page, /^Stages unavailable/)).toBeVisible();
});

test('case 12: 20 minutes of heart rate give no stress score', async ({ page, service }) => {
  const heartRate = [{ start: '2027-01-07T01:00:00Z', bpm: Array(20).fill(60) }];
  service.setWearer(createWearer({ dayCount: 1, heartRate }));
  await openConnectedApp(page);
  await pressButton(page, /^Sleep stress: Not enough heart-rate data/);

  await expect(
    page.getByText('Not enough heart-rate data').filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('20 of 600 min')).toBeVisible();
});

test('case 27: the hypnogram speaks its stages and times', async ({ page, service }) => {
  const stages = [
    { start: '2027-01-06T23:00:00Z', level: 'wake', seconds: 80 * 60 },
    { start: '2027-01-07T00:20:00Z', level: 'deep', seconds: 60 * 60 },
    { start: '2027-01-07T01:20:00Z', level: 'light', seconds: 260 * 60 },
    { start: '2027-01-07T05:40:00Z', level: 'rem', seconds: 80 * 60 },
  ];
  service.setWearer(createOneNightWearer({ stages }));
  await openSleep(page);

  await expect(getHypnogram(page)).toHaveAccessibleName(
    'Sleep stages from 23:00 to 07:00. Wake 1 hour 20 minutes, 17% of time in bed. ' +
      'REM 1 hour 20 minutes, 20%. Light 4 hours 20 minutes, 65%. Deep 1 hour, 15%. ' +
      'The longest deep sleep began at 00:20. The longest REM sleep began at 05:40.',
  );
});

test('the balance card follows the goal, and its (i) shows the same figures', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ dayCount: 4, overrides: { 1: { sleep: null } } }));
  await openSleep(page, { settings: { sleepGoalMin: 420 } });
  await expect(getCard(page, /^Sleep balance: 1 hour behind\. Last 3 nights/)).toBeVisible();
  await expect(getCard(page, /^Bedtime tonight: 22:25/)).toBeVisible();

  await pressButton(page, 'How your sleep balance adds up');

  await expect(page.getByText('20 + 20 + 20 = 60')).toBeVisible();
  await expect(page.getByText('428.57 ÷ 83% = 516')).toBeVisible();
  await expect(getCard(page, /Result: 22:25/)).toBeVisible();
});

test('the balance card counts the nights until it has 3', async ({ page, service }) => {
  service.setWearer(createWearer({ dayCount: 2 }));
  await openSleep(page);

  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
  await expect(getCard(page, /^Bedtime tonight/)).toHaveCount(0);
});
