import { openTab, pressButton, toggleCheckboxes } from '@test/support/browser/actions';
import { openConnectedApp, openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getTextbox } from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

async function openSamplePlan(page, title) {
  await openSampleApp(page);
  await openTab(page, 'Plans');
  await pressButton(page, title);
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
  await openTab(page, 'Plans');

  await pressButton(page, 'Add a plan');
  await getTextbox(page, 'Title').fill('Walks');
  await getTextbox(page, 'Steps a day').fill('10,000');
  await toggleCheckboxes(page, ['Saturday', 'Sunday']);
  await pressButton(page, 'Save plan');

  const card = getButton(page, /^Walks: 10,000 steps, Mon–Fri/);
  await expect(card).toContainText('2/5');
  await expect(card).toHaveAccessibleName(
    /Monday met, Tuesday missed, Wednesday met, Thursday to come/,
  );
});

test('names each invalid field', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await getTextbox(page, 'Title').fill('');
  await getTextbox(page, 'Workouts a day').fill('0');
  await toggleCheckboxes(page, ['Monday', 'Wednesday', 'Saturday']);
  await pressButton(page, 'Save plan');

  await expect(page.getByText('The plan needs a title.')).toBeVisible();
  await expect(page.getByText('The target must be greater than 0.')).toBeVisible();
  await expect(page.getByText('Choose at least one day.')).toBeVisible();

  for (const [field, text, message] of [
    ['Title', 'x'.repeat(61), 'The title can have at most 60 characters.'],
    ['Workouts a day', '1.5', 'The target takes whole numbers only.'],
    ['Workouts a day', '21', 'The target can be at most 20 workouts.'],
  ]) {
    await getTextbox(page, field).fill(text);
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('edits a bedtime with the time picker', async ({ page }) => {
  await openSamplePlan(page, /^Earlier nights:/);
  await getButton(page, /hour later/i).click();
  await pressButton(page, 'Save plan');

  await expect(getButton(page, /^Earlier nights: In bed by 00:15, Every day/)).toBeVisible();
});

test('keeps a title exactly as typed', async ({ page }) => {
  const title = `"مشي" 🏃 <b>x</b>'; DROP TABLE plans;--`;
  await openSamplePlan(page, /^Keep moving:/);
  await getTextbox(page, 'Title').fill(title);
  await pressButton(page, 'Save plan');

  await expect(page.getByText(title, { exact: true })).toBeVisible();
});

test('pauses a plan', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await page.getByRole('switch', { name: 'Pause this plan' }).click();
  await pressButton(page, 'Save plan');

  await expect(getButton(page, /^Keep moving:.* Paused\.$/)).toBeVisible();
});

test('deletes a plan after asking', async ({ page }) => {
  await openSamplePlan(page, /^Keep moving:/);
  await pressButton(page, 'Delete plan');
  await pressButton(page, 'Delete');

  await expect(getButton(page, /^Weekday walks:/)).toBeVisible();
  await expect(getButton(page, /^Keep moving:/)).toBeHidden();
});
