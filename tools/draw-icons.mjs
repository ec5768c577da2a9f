// node tools/draw-icons.mjs: draws the app's icons and splash picture from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHROMIUM } from './chromium.mjs';
import { APP } from './workspace.mjs';

const BLUE = '#003eb3';
// Android crops its own shape out of the whole drawing; the others take the middle.
const ICONS = [
  { name: 'icon', size: 1024, viewBox: '16 16 76 76', ground: BLUE },
  { name: 'favicon', size: 64, viewBox: '20 20 68 68', ground: BLUE },
  { name: 'adaptive-icon', size: 1024, viewBox: '-6 -6 120 120', ground: 'none' },
];

const mark = readFileSync(join(APP, 'assets/mark.svg'), 'utf8');
const browser = await chromium.launch(CHROMIUM);
for (const { name, size, viewBox, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const drawing = mark.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}" style="display:block"`);
  await page.setContent(`<body style="margin:0;background:${ground}">${drawing}</body>`);
  await page.screenshot({ path: join(APP, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
