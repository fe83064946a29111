import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/findChromium';

type IconVariant = { fileName: string; size: number; css: string; isOpaque?: boolean };

const ROUNDED_CSS = 'svg { border-radius: 22.5% }';
// A launcher shows the central 72 of the layer's 108 dp, and may mask that to a 66 dp circle.
const ADAPTIVE_LAYER_CSS = 'svg { scale: 0.62; overflow: visible }';
const ADAPTIVE_FOREGROUND_CSS = `${ADAPTIVE_LAYER_CSS} #background { display: none }`;

const ICON_VARIANTS: IconVariant[] = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', size: 1024, css: '', isOpaque: true },
  { fileName: 'splash.png', size: 480, css: ROUNDED_CSS },
  { fileName: 'logo.png', size: 288, css: ROUNDED_CSS },
  {
    fileName: 'adaptive-background.png',
    size: 432,
    css: `${ADAPTIVE_LAYER_CSS} #foreground { display: none }`,
    isOpaque: true,
  },
  { fileName: 'adaptive-foreground.png', size: 432, css: ADAPTIVE_FOREGROUND_CSS },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    css: `${ADAPTIVE_FOREGROUND_CSS} #foreground { filter: url(#monochrome) } #tower { stroke: white }`,
  },
];

async function renderIcons(): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, css, isOpaque = false } of ICON_VARIANTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();
