// Renders the app's icons from assets/images/arches.svg: npx tsx dev/scripts/draw-icons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const CREAM = '#FAF4EE';
const TERRACOTTA = '#B4502F';

interface Icon {
  readonly size: number;
  readonly fill: string;
  readonly background?: string;
  readonly cornerRadius?: string;
  /** The size of the arches' view box, relative to `size`. */
  readonly scale: number;
}

// Android shows the central 72 of an adaptive icon's 108 dp, and no mask cuts into a circle of 66 dp.
const ADAPTIVE_SCALE = 0.55;

const ICONS: Record<string, Icon> = {
  'icon.png': { size: 1024, fill: CREAM, background: TERRACOTTA, scale: 0.92 },
  'logo.png': { size: 144, fill: CREAM, background: TERRACOTTA, cornerRadius: '24%', scale: 0.96 },
  'adaptive-icon.png': { size: 1024, fill: CREAM, scale: ADAPTIVE_SCALE },
  'monochrome-icon.png': { size: 1024, fill: '#000000', scale: ADAPTIVE_SCALE },
  'splash-icon.png': { size: 512, fill: CREAM, background: TERRACOTTA, cornerRadius: '24%', scale: 0.92 },
};

async function drawIcons(): Promise<void> {
  const arches = readFileSync(path.join(IMAGE_DIRECTORY, 'arches.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const [fileName, { size, fill, background = 'none', cornerRadius = 0, scale }] of Object.entries(
    ICONS,
  )) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; }
        div { background: ${background}; border-radius: ${cornerRadius}; }
        svg { width: ${size * scale}px; fill: ${fill}; }
      </style>
      <div>${arches}</div>`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
