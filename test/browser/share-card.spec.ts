import { downloadFile, pressButton, toggleCheckboxes } from '@test/support/browser/actions';
import { openConnectedApp, openSampleApp, setTextScale } from '@test/support/browser/app';
import { expect, test } from '@test/support/browser/fixtures';
import { getButton, getSharePreview } from '@test/support/browser/locators';
import { createWearer } from '@test/support/wearers';

/** Antialiasing stays under this difference in a color channel; one changed digit exceeds it. */
const MAX_CHANNEL_DIFFERENCE = 64;

const downloadCard = (page) => downloadFile(getButton(page, 'Share'));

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
  await getButton(page, /^Sleep score: 85/).waitFor();
  await pressButton(page, 'Share');
  await pressButton(page, 'Previous day');
  await toggleCheckboxes(page, ['Readiness', 'HRV', 'Time asleep', 'Sleep', 'Weight']);

  await expect(getSharePreview(page)).toHaveText(
    'Wed 6 Jan 2027 Dawnline 85 Sleep score 12,345 Steps 160.1 lb Weight',
    { useInnerText: true },
  );
  const image = await downloadCard(page);

  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([1080, 1350]);
  const difference = await compareImages(page, image, await getSharePreview(page).screenshot());
  expect(difference).toBeLessThan(MAX_CHANNEL_DIFFERENCE);
});

test('a sample card is stamped, and is the same image at 200% text size', async ({ page }) => {
  await openSampleApp(page);
  await pressButton(page, 'Share');
  await expect(getSharePreview(page)).toContainText('Sample data');
  const image = await downloadCard(page);

  await setTextScale(page, 2);

  expect(await compareImages(page, image, await downloadCard(page))).toBe(0);
});
