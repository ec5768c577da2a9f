import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { serveFolder } from '../../../tools/static-server.mjs';
import { expect, openApp, shown, test as base } from './support/test';

const test = base.extend<{ site: { url: string; close: () => void } }>({
  site: async ({ browserName: _ }, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'jobsite-site-'));
    const archive = join(folder, 'site.zip');
    execFileSync(process.execPath, [join(__dirname, '../../../tools/package-web.mjs'), archive]);
    for (const entry of (await JSZip.loadAsync(readFileSync(archive))).filter((_path, file) => !file.dir)) {
      mkdirSync(dirname(join(folder, entry.name)), { recursive: true });
      writeFileSync(join(folder, entry.name), await entry.async('nodebuffer'));
    }
    const server = await serveFolder(folder);
    await use(server);
    server.close();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, use) => use(`${site.url}jobsite-toolkit/`),
  serviceWorkers: 'allow',
});

test('the packaged app runs from a subfolder, and then with no network @acceptance', async ({
  page,
  context,
  site,
}) => {
  await openApp(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  site.close();
  await context.setOffline(true);

  await openApp(page, { screen: 'Saved' });
  await expect(page.getByText('No measurements yet')).toBeVisible();
  await shown(page, 'tab-home-btn').click();
  await expect(shown(page, 'tool-ar-tile')).toBeVisible();
});
