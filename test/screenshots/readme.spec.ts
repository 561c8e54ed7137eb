import { openTab, pressButton } from '@test/support/browser/actions';
import { openSampleApp } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getCard } from '@test/support/browser/locators';

const OUTPUT_DIRECTORY = 'docs/screenshots';

const SCREENS = [
  { name: 'overview', appearance: 'dark', open: async () => {}, expectedText: 'Good morning' },
  {
    name: 'sleep',
    appearance: 'dark',
    open: (page) => pressButton(page, /^Sleep score:/),
    expectedText: 'Stages',
  },
  {
    name: 'score-info',
    appearance: 'light',
    open: (page) => pressButton(page, /adds up/),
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

    await open(page);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await expect(getCard(page, 'Loading')).toHaveCount(0);
    await expect(page.getByText('Older history')).toBeHidden();
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  });
}
