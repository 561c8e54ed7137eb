import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openConnectedApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { createWearer } from '@test/support/wearers';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getInput = (page, name) => page.getByRole('textbox', { name });

async function openPlans(page) {
  await page.getByRole('tab', { name: 'Plans' }).click();
}

async function openSamplePlan(page, title) {
  await openSampleApp(page);
  await openPlans(page);
  await getButton(page, title).click();
}

test('acceptance 9: the ring counts the weekdays that reached 10,000 steps', async ({
  page,
  service,
}) => {
  const overrides = {
    1: { steps: 12_000 },
    2: { steps: 9999 },
    3: { steps: 10_000 },
    4: { steps: 15_000 },
  };
  service.setWearer(createWearer({ overrides }));
  await openConnectedApp(page);
  await openPlans(page);

  await getButton(page, 'Add a plan').click();
  await getInput(page, 'Title').fill('Walks');
  await getInput(page, 'Steps a day').fill('10,000');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, 'Save plan').click();

  const card = getButton(page, /^Walks: 10,000 steps, Mon–Fri/);
  await expect(card).toContainText('2/5');
  await expect(card).toHaveAccessibleName(
    /Monday met, Tuesday missed, Wednesday met, Thursday to come/,
  );
});

test('names each invalid field', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await getInput(page, 'Title').fill('');
  await getInput(page, 'Workouts a day').fill('0');
  for (const name of ['Monday', 'Wednesday', 'Saturday'])
    await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Save plan').click();

  await expect(page.getByText('The plan needs a title.')).toBeVisible();
  await expect(page.getByText('The target must be greater than 0.')).toBeVisible();
  await expect(page.getByText('Choose at least one day.')).toBeVisible();

  for (const [field, text, message] of [
    ['Title', 'x'.repeat(61), 'The title can have at most 60 characters.'],
    ['Workouts a day', '1.5', 'The target takes whole numbers only.'],
    ['Workouts a day', '21', 'The target can be at most 20 workouts.'],
  ]) {
    await getInput(page, field).fill(text);
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('edits a bedtime with the time picker', async ({ page }) => {
  await openSamplePlan(page, /^Earlier nights:/);
  await getButton(page, /hour later/i).click();
  await getButton(page, 'Save plan').click();

  await expect(getButton(page, /^Earlier nights: In bed by 00:15, Every day/)).toBeVisible();
});

test('keeps a title exactly as typed', async ({ page }) => {
  const title = `"مشي" 🏃 <b>x</b>'; DROP TABLE plans;--`;
  await openSamplePlan(page, /^Keep moving:/);
  await getInput(page, 'Title').fill(title);
  await getButton(page, 'Save plan').click();

  await expect(page.getByText(title, { exact: true })).toBeVisible();
});

test('pauses a plan', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await page.getByRole('switch', { name: 'Pause this plan' }).click();
  await getButton(page, 'Save plan').click();

  await expect(getButton(page, /^Keep moving:.* Paused\.$/)).toBeVisible();
});

test('deletes a plan after asking', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await getButton(page, 'Delete plan').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^Weekday walks:/)).toBeVisible();
  await expect(getButton(page, /^Keep moving:/)).toBeHidden();
});

for (const appearance of ['light', 'dark']) {
  test(`Plans and its editor pass axe in the ${appearance} theme`, async ({ page }) => {
    await openSampleApp(page, { settings: { appearance } });
    await openPlans(page);
    await expect(getButton(page, /^Earlier nights:/)).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await getButton(page, /^Earlier nights:/).click();
    await expect(getButton(page, 'Save plan')).toBeInViewport();
    await expectNoAccessibilityViolations(page);
  });
}
