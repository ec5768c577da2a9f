import { expect, fillDisk, openApp, shown, test } from './support/test';

test('a long press unpins a tile, and it stays unpinned after a restart', async ({ page }) => {
  await openApp(page);
  await shown(page, 'tool-slab-tile').click({ delay: 900 });
  await expect(shown(page, 'message-text')).toHaveText('Removed from Home: Concrete slab');
  await page.reload();
  await expect(shown(page, 'tool-level-tile')).toBeVisible();
  await expect(shown(page, 'tool-slab-tile')).toHaveCount(0);
});

test('a tool is pinned from its category', async ({ page }) => {
  await openApp(page);
  await shown(page, 'group-calculate-btn').click();
  await shown(page, 'pin-paint-btn').click();
  await expect(shown(page, 'pin-paint-btn')).toBeChecked();
  await page.goBack();
  await expect(shown(page, 'tool-paint-tile')).toBeVisible();
});

test('theme, units and text size apply at once and are kept', async ({ page }) => {
  await openApp(page, { screen: 'Settings' });
  for (const choice of ['theme-dark-btn', 'units-imperial-btn', 'text-size-1.6-btn']) await shown(page, choice).click();
  await expect(page.getByText('Units')).toHaveCSS('font-size', '26px');
  await page.reload();
  await expect(shown(page, 'settings-screen')).toHaveCSS('background-color', 'rgb(20, 20, 20)');
  await expect(shown(page, 'units-imperial-btn')).toBeChecked();
});

test('a setting that cannot be saved says so and does not change', async ({ page }) => {
  await openApp(page, { screen: 'Settings' });
  await fillDisk(page);
  await shown(page, 'units-imperial-btn').click();
  await expect(shown(page, 'message-text')).toHaveText('Not enough storage — nothing was saved');
  await expect(shown(page, 'units-metric-btn')).toBeChecked();
});

test('the browser’s own quota error reads as a full disk', async ({ page, context, baseURL }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: new URL(baseURL!).origin, quotaSize: 1 });
  await openApp(page, { screen: 'Settings' });
  await shown(page, 'units-imperial-btn').click();
  await expect(shown(page, 'message-text')).toHaveText('Not enough storage — nothing was saved');
});
