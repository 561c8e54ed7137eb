import { pressButton } from '@test/support/browser/actions';
import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/locators';
import { TODAY } from '@test/support/dates';
import { createWearer } from '@test/support/wearers';

const RUN = {
  id: 'run',
  type: 'Run',
  start: `${TODAY}T08:00:00Z`,
  offsetMin: 0,
  durationMin: 30,
  avgHr: 140,
  calories: 356,
  zoneMin: { fatBurn: 10, cardio: 15, peak: 2 },
};

function createRunner() {
  const bpm = Array(1440).fill(60).fill(140, 480, 511).fill(171, 500, 501).fill(48, 240, 241);
  return createWearer({
    workouts: [RUN],
    heartRate: [{ start: `${TODAY}T00:00:00Z`, bpm }],
    overrides: { 0: { hrvMs: 60 } },
  });
}

test('a workout opens with its heart-rate line and zones', async ({ page, service }) => {
  service.setWearer(createRunner());
  await openConnectedApp(page);
  await pressButton(page, /^Strain:/);
  await pressButton(
    page,
    /^Run at 08:00: 30 minutes, average heart rate 140, 27 minutes in zones, 356/,
  );

  await expect(
    page.getByRole('img', { name: /lowest 140 .* highest 171 beats per minute at 08:20/ }),
  ).toBeVisible();
  await expect(getCard(page, 'Fat burn 10 minutes, Cardio 15 minutes, Peak 2')).toBeVisible();
});

test('Heart shows the day’s extremes and each vital against its baseline', async ({
  page,
  service,
}) => {
  service.setWearer(createRunner());
  await openConnectedApp(page, { settings: { clock: '12' } });
  await pressButton(page, /^Resting heart rate:/);

  await expect(
    page.getByRole('img', { name: /lowest 48 .* at 4:00 AM, highest 171 .* at 8:20 AM/ }),
  ).toBeVisible();
  await expect(page.getByText('About your usual of 55.0 ± 0.0, from 9 days.')).toBeVisible();
  await expect(page.getByText('Above your usual of 48.0 ± 0.0, from 9 days.')).toBeVisible();
});
