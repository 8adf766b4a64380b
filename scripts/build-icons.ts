/** Draws the app icon, the adaptive icon and the splash images from the mark, in Chromium. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { THEME_COLORS } from '@/constants/Colors';
import { MARK } from '@/constants/Mark';
import { getChromiumLaunchOptions } from '@/test/support/e2e/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;

const BACKDROP = `
  <radialGradient id="backdrop" cy="0.42" r="0.75">
    <stop stop-color="#2F3C6E" />
    <stop offset="1" stop-color="#090B14" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#backdrop)" />`;

/** Returns SVG markup of the mark, centred, `sizeFraction` as wide as the image. */
function drawMark(sizeFraction: number, hydrogenColor = THEME_COLORS.dark.text): string {
  const offset = (IMAGE_SIZE * (1 - sizeFraction)) / 2;
  const scale = (IMAGE_SIZE * sizeFraction) / MARK.viewBoxSize;
  return `
    <g transform="translate(${offset} ${offset}) scale(${scale})">
      <path d="${MARK.bondsPath}" fill="none" stroke="${hydrogenColor}" stroke-width="${MARK.bondWidth}" />
      <path d="${MARK.hydrogensPath}" fill="${hydrogenColor}" />
      <path d="${MARK.flamePath}" fill="${MARK.flameColor}" />
      <path d="${MARK.flameCorePath}" fill="${MARK.flameCoreColor}" />
    </g>`;
}

// Android masks the adaptive icon and the splash image with a circle, so their marks are smaller.
const IMAGES = {
  'icon.png': BACKDROP + drawMark(0.68),
  'adaptive-icon-background.png': BACKDROP,
  'adaptive-icon-foreground.png': drawMark(0.44),
  'splash-light.png': drawMark(0.7, THEME_COLORS.light.text),
  'splash-dark.png': drawMark(0.7),
};

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, markup] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${markup}</svg>`
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
