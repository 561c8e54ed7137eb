import { readFile } from 'node:fs/promises';
import { expectNoAccessibilityViolations } from '@test/support/browser/accessibility';
import { openConnectedApp, openSampleApp, setTextScale } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { createWearer } from '@test/support/wearers';

/** Antialiasing stays under this difference in a color channel; one changed digit exceeds it. */
const MAX_CHANNEL_DIFFERENCE = 64;

const getShareButton = (page) => page.getByRole('button', { name: 'Share', exact: true });
const getPreview = (page) => page.getByRole('img', { name: /^Card for/ });

async function downloadCard(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getShareButton(page).click(),
  ]);
  return readFile(await download.path());
}

/** Returns the largest channel difference of two PNGs at 90 pixels wide, inside the rounded corners. */
function compareImages(page, ...images) {
  return page.evaluate(
    async (encodedImages) => {
      const [first, second] = await Promise.all(
        encodedImages.map(async (base64) => {
          const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
          const bitmap = await createImageBitmap(blob, {
            resizeWidth: 90,
            resizeHeight: 112,
            resizeQuality: 'high',
          });
          const context = new OffscreenCanvas(90, 112).getContext('2d');
          context.drawImage(bitmap, 0, 0);
          return context.getImageData(3, 3, 84, 106).data;
        }),
      );
      return first.reduce(
        (largest, value, index) => Math.max(largest, Math.abs(value - second[index])),
        0,
      );
    },
    images.map((image) => image.toString('base64')),
  );
}

// A phone's density, at which the preview has as many pixels as the image.
test.use({ deviceScaleFactor: 3, viewport: { width: 392, height: 844 } });

test('acceptance 12: the image has the chosen metrics and date, and no name', async ({
  page,
  service,
}) => {
  service.setWearer(createWearer({ overrides: { 1: { steps: 12_345 } } }));
  await openConnectedApp(page, { settings: { unitsWeight: 'lb' } });
  await page.getByRole('button', { name: /^Sleep score: 85/ }).waitFor();
  await getShareButton(page).click();
  await page.getByRole('button', { name: 'Previous day' }).click();
  for (const name of ['Readiness', 'HRV', 'Time asleep', 'Sleep', 'Weight']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }

  await expect(getPreview(page)).toHaveText(
    'Wed 6 Jan 2027 Dawnline 85 Sleep score 12,345 Steps 160.1 lb Weight',
    { useInnerText: true },
  );
  const image = await downloadCard(page);

  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([1080, 1350]);
  const difference = await compareImages(page, image, await getPreview(page).screenshot());
  expect(difference).toBeLessThan(MAX_CHANNEL_DIFFERENCE);
});

test('a sample card is stamped, and is the same image at 200% text size', async ({ page }) => {
  await openSampleApp(page);
  await getShareButton(page).click();
  await expect(getPreview(page)).toContainText('Sample data');
  await expectNoAccessibilityViolations(page);
  const image = await downloadCard(page);

  await setTextScale(page, 2);

  expect(await compareImages(page, image, await downloadCard(page))).toBe(0);
});
