import { openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, openTab } from '@test/support/browser/settings';

const OUTPUT_DIRECTORY = 'docs/screenshots';

const SCREENS = [
  { name: 'overview', appearance: 'dark', open: async () => {}, expectedText: 'Good morning' },
  {
    name: 'sleep',
    appearance: 'dark',
    open: (page) => getButton(page, /^Sleep score:/).click(),
    expectedText: 'Stages',
  },
  {
    name: 'score-info',
    appearance: 'light',
    open: (page) => getButton(page, /adds up/).click(),
    expectedText: 'z-score',
  },
  {
    name: 'trends',
    appearance: 'light',
    open: (page) => openTab(page, 'Trends'),
    expectedText: 'Weekly averages',
  },
];

for (const { name, appearance, open, expectedText } of SCREENS) {
  test(`captures ${name} from sample data`, async ({ page }) => {
    await openSampleApp(page, { settings: { appearance } });
    await expect(getButton(page, /^Sleep stress:.*usual/)).toBeVisible();
    await expect(page.getByText('Syncing history')).toBeHidden();

    await open(page);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await expect(page.getByRole('group', { name: 'Loading' })).toHaveCount(0);
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  });
}
