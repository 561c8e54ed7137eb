import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '@dev/node/chromium';
import { PROJECT_ROOT } from '@dev/node/expo-cli';
import { clipLayers, createMarkSvg, SILHOUETTE, SKY, SUNRISE } from './mark';

/** An Android launcher shows the middle 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_MARGIN = 256;

const IMAGES = [
  { name: 'icon', size: 1024, margin: 0, layers: SKY + SUNRISE },
  { name: 'adaptive-background', size: 432, margin: ADAPTIVE_MARGIN, layers: SKY },
  { name: 'adaptive-foreground', size: 432, margin: ADAPTIVE_MARGIN, layers: SUNRISE },
  { name: 'adaptive-monochrome', size: 432, margin: ADAPTIVE_MARGIN, layers: SILHOUETTE },
  { name: 'splash', size: 576, margin: 0, layers: clipLayers('disc', SKY + SUNRISE) },
  { name: 'favicon', size: 96, margin: 0, layers: clipLayers('tile', SKY + SUNRISE) },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, margin, layers } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${createMarkSvg(layers, margin)}</body>`);
    const outputPath = path.join(PROJECT_ROOT, 'src/assets', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
