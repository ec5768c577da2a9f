import { test as base, expect } from '@playwright/test';
import { join } from 'node:path';
import { serveFolder } from '../../../../tools/static-server.mjs';

export { expect };
export * from './open-app';
export * from './storage';

/** Every test fails on a request to another origin, a console error or an uncaught error. */
export const test = base.extend<{ faults: string[] }, { appUrl: string }>({
  appUrl: [
    async ({ browserName: _ }, use) => {
      const server = await serveFolder(join(__dirname, '../../dist/web'));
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
