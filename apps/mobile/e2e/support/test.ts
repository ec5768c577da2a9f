import { test as base, expect } from '@playwright/test';
import { serveFolder } from '../../../../tools/static-server.mjs';
import { WEB_BUILD } from '../../../../tools/workspace.mjs';

export { expect };
export * from './open-app';
export * from './storage';

/** Every test fails on a request to another origin, a console error or an uncaught error. */
export const test = base.extend<{ faults: string[] }, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      const server = await serveFolder(WEB_BUILD);
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      await context.route(
        (url) => /^(http|ws)/.test(url.protocol) && url.origin !== new URL(baseURL!).origin,
        (route) => {
          faults.push(`request to ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
      context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
