import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium } from './browser/launch-chromium';

interface Layer {
  /** A file of `assets/source/`, without its extension. */
  sourceName: string;
  /** A CSS transform around the center of the image. */
  transform?: string;
}

interface Asset {
  fileName: string;
  sizePx: number;
  /** Bottom layer first. */
  layers: Layer[];
  isTransparent?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const JPEG_QUALITY = 86;
/** The scale is open at the bottom, so the dial looks centered only when it is moved down. */
const OPTICAL_CENTER_TRANSFORM = 'translateY(3%)';
/** Keeps the dial within Android's safe zone, a circle of 66 dp on a layer of 108 dp. */
const SAFE_ZONE_TRANSFORM = `scale(0.66) ${OPTICAL_CENTER_TRANSFORM}`;

const ASSETS: Asset[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    layers: [
      { sourceName: 'icon-background' },
      { sourceName: 'dial', transform: OPTICAL_CENTER_TRANSFORM },
    ],
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    layers: [{ sourceName: 'dial', transform: SAFE_ZONE_TRANSFORM }],
    isTransparent: true,
  },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    layers: [{ sourceName: 'dial-monochrome', transform: SAFE_ZONE_TRANSFORM }],
    isTransparent: true,
  },
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    layers: [{ sourceName: 'dial' }],
    isTransparent: true,
  },
  ...['night-drive', 'paper-boats', 'northern-line'].map((sourceName) => ({
    fileName: `demo-art/${sourceName}.jpg`,
    sizePx: 800,
    layers: [{ sourceName }],
  })),
];

function createLayerHtml({ sourceName, transform = 'none' }: Layer): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${sourceName}.svg`), 'utf8');
  return `<div style="position: fixed; inset: 0; transform: ${transform}">${svg}</div>`;
}

async function renderAsset(page: Page, asset: Asset): Promise<void> {
  await page.setViewportSize({ width: asset.sizePx, height: asset.sizePx });
  await page.setContent(asset.layers.map(createLayerHtml).join(''));
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, asset.fileName),
    omitBackground: asset.isTransparent,
    quality: asset.fileName.endsWith('.jpg') ? JPEG_QUALITY : undefined,
  });
  console.log(`Rendered assets/${asset.fileName}`);
}

async function renderAssets(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const asset of ASSETS) await renderAsset(page, asset);
  } finally {
    await browser.close();
  }
}

void renderAssets();
