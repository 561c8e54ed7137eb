import { pressButton, saveBirthYear } from '@test/support/browser/actions';
import { openConnectedApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getCard, getRadio, getVisibleText } from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

test('acceptance 3: five days of HRV show "Building baseline (5/7)"', async ({ page, service }) => {
  service.setWearer(createWearer({ dayCount: 6 }));
  await openConnectedApp(page);
  // The card reads "Loading history" until the backfill has read the baseline's days.
  await pressButton(page, /^Readiness: Building baseline/);

  await expect(page.getByRole('img', { name: '5 of 7 nights recorded' })).toBeVisible();
  await expect(getVisibleText(page, 'Building baseline (5/7)')).toBeVisible();
});

test('acceptance 4: the steps and the score of a known night match the formula', async ({
  page,
  service,
}) => {
  const sleep = { minutesAsleep: 450, stageMinutes: { deep: 90, light: 279, rem: 81, wake: 30 } };
  service.setWearer(createWearer({ dayCount: 1, overrides: { 0: { sleep } } }));
  await openConnectedApp(page);
  await pressButton(page, /^Sleep score: \d/);
  await pressButton(page, 'How it adds up');

  await expect(getCard(page, /^Step 1: Duration, weight 50%/)).toContainText(
    '450 ÷ 480 × 100 = 93.8',
  );
  const stagesCard = getCard(page, /^Step 2: Stage balance, weight 25%/);
  await expect(stagesCard).toContainText('(20 − 17) × 2 = 6');
  await expect(stagesCard).toContainText('(22 − 18) × 2 = 8');
  await expect(stagesCard).toContainText('100 − 6 − 8 = 86');
  await expect(getCard(page, /^Step 3: Efficiency, weight 25%/)).toContainText('94 × 25% = 23.5');
  await expect(getCard(page, /Result: 92\.$/)).toContainText('46.9 + 21.5 + 23.5 = 91.9');
});

test('case 9: a day without HRV says so and never shows the score of the day before', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ overrides: { 1: { hrvMs: 49.54 }, 0: { hrvMs: undefined } } }));
  await openConnectedApp(page);
  await pressButton(page, 'Previous day');
  await expect(getButton(page, /^Readiness: 79/)).toBeVisible();
  await pressButton(page, 'Next day');
  await pressButton(page, /^Readiness: HRV is missing/);

  await expect(getVisibleText(page, 'What drives it')).toBeVisible();
  await expect(getVisibleText(page, 'HRV is missing')).toBeVisible();
  await expect(getVisibleText(page, /\b79\b/)).toHaveCount(0);

  await pressButton(page, 'How it adds up');
  await expect(getCard(page, /^Step 1: HRV, weight 40%/)).toBeVisible();
  await expect(getVisibleText(page, 'HRV is missing')).toBeVisible();
  await expect(getCard(page, /Result:/)).toHaveCount(0);
});

test('case 10: an ordinary day is 61 and "About your usual", in the text color', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ dayCount: 20 }));
  await openConnectedApp(page);
  await pressButton(page, /^Readiness: \d/);

  const position = getCard(page, /^Readiness: 61/).getByText('About your usual');
  await expect(position).toHaveCSS('color', 'rgb(24, 24, 27)');
});

test('case 13: the age figure stays without a VO2 max today, with its date', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ overrides: { 0: { vo2max: undefined } } }));
  await openConnectedApp(page);
  await pressButton(page, /^Readiness: \d/);
  await pressButton(page, 'How it adds up');
  await getRadio(page, 'Fitness age').click();
  await pressButton(page, 'Add birth year');
  await saveBirthYear(page, '1990');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Fitness age: \d/);

  await expect(getCard(page, /^Fitness age: 29\.4 years, same as last week/)).toBeVisible();
  await expect(getCard(page, /^VO₂ max: 50\.0/)).toContainText('From 6 Jan');
});

test('a day without a weigh-in gives the latest earlier one with its date', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ dayCount: 2, overrides: { 0: { weightKg: undefined } } }));
  await openConnectedApp(page);
  await pressButton(page, /^Weight:.*Last weighed/);

  await expect(getVisibleText(page, 'Recent weigh-ins')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(
    /72\.6\s*kg\s*Last weighed 6 Jan\s*No data for this day/,
  );
});
